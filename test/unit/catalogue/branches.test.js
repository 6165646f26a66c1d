import {
  buildPhoneUrl,
  calculateDistanceMiles,
  filterBranches,
  findUserBranch,
  formatDistance,
  listBranchesFrom,
  sortBranches,
} from '~domain/branches';
import {buildStore} from '../../support/fixtures';

const STORES = [
  {id: '1', name: 'York', town: 'York', postcode: 'YO30 4XF', lat: 54},
  {id: '2', name: 'Potteries', town: 'Stoke-on-Trent', lat: 53},
  {id: '3', name: 'Alnwick', town: 'Alnwick', lat: 55.4},
].map(buildStore);
const NEAR_STOKE = {lat: 53.1, lng: -1.5382};

const getNames = branches => branches.map(({name}) => name);

describe('calculateDistanceMiles', () => {
  it('gives 69.1 miles for one degree of latitude', () => {
    expect(
      calculateDistanceMiles({lat: 53, lng: -1}, {lat: 54, lng: -1}),
    ).toBeCloseTo(69.1, 1);
  });

  it('gives half of that for one degree of longitude at 60° north', () => {
    expect(
      calculateDistanceMiles({lat: 60, lng: -1}, {lat: 60, lng: 0}),
    ).toBeCloseTo(34.55, 1);
  });
});

describe('formatDistance', () => {
  it.each([
    [1.24, '1.2 mi'],
    [99.96, '100 mi'],
    [null, ''],
  ])('formats %s as "%s"', (miles, expectedText) => {
    expect(formatDistance(miles)).toBe(expectedText);
  });
});

describe('sortBranches', () => {
  it.each([
    [NEAR_STOKE, ['Potteries', 'York', 'Alnwick']],
    [null, ['Alnwick', 'Potteries', 'York']],
  ])('from position %j gives %j', (position, expectedNames) => {
    expect(getNames(sortBranches(STORES, position))).toEqual(expectedNames);
  });
});

describe('findUserBranch', () => {
  it.each([
    ['the chosen branch', NEAR_STOKE, '3', 'Alnwick'],
    ['the nearest if none is chosen', NEAR_STOKE, null, 'Potteries'],
    [
      'the nearest if the chosen one is not listed',
      NEAR_STOKE,
      '9',
      'Potteries',
    ],
    ['none without a position or a choice', null, null, undefined],
  ])('is %s', (_description, position, chosenStoreId, expectedName) => {
    const branches = sortBranches(STORES, position);
    expect(findUserBranch(branches, chosenStoreId)?.name).toBe(expectedName);
  });
});

describe('listBranchesFrom', () => {
  it('orders by distance from the first branch without a position', () => {
    const branches = sortBranches(STORES, null);
    expect(getNames(listBranchesFrom(branches, branches[0]))).toEqual([
      'Alnwick',
      'York',
      'Potteries',
    ]);
  });
});

describe('filterBranches', () => {
  it.each([
    ['stoke on trent ', ['Potteries']],
    ['POTT', ['Potteries']],
    ['yo304', ['York']],
    ['Truro', []],
  ])('finds by "%s" %j', (search, expectedNames) => {
    expect(getNames(filterBranches(STORES, search))).toEqual(expectedNames);
  });
});

describe('buildPhoneUrl', () => {
  it.each([
    ['(0113) 496 0000', 'tel:01134960000'],
    ['+44 (0)113 496 0000', 'tel:+441134960000'],
  ])('dials "%s" as %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl({phone})).toBe(expectedUrl);
  });
});
