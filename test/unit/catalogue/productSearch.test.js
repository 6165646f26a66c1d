import {addRecentSearch, searchProducts} from '~domain/productSearch';
import {buildProduct} from '../../support/fixtures';

const PRODUCTS = [
  {code: 'TE15-100', name: 'Twin and Earth Cable 1.5mm²'},
  {code: 'TE25-100', name: 'Twin and Earth Cable 2.5mm²'},
  {code: 'TAIL-A', name: 'Meter Tails 25mm²'},
  {code: 'MCB-B16', name: '16A Type B MCB', barcodes: ['050000463916']},
  {code: 'MCB-B6', name: '6A Type B MCB'},
].map(buildProduct);

describe('searchProducts', () => {
  it.each([
    ['earth TWIN 2.5', ['TE25-100']],
    ['2.5 mm2 cab', ['TE25-100']],
    ['6a', ['MCB-B6']],
    ['6a MCBs', ['MCB-B6']],
    ['2.5 cables', ['TE25-100']],
    ['te15', ['TE15-100']],
    ['0050000463916', ['MCB-B16']],
    ['twin mcb', []],
    ['&', []],
  ])('finds by "%s" %j', (search, expectedCodes) => {
    const codes = searchProducts(PRODUCTS, search).map(({code}) => code);
    expect(codes).toEqual(expectedCodes);
  });

  it('returns every product for an empty search', () => {
    expect(searchProducts(PRODUCTS, '')).toEqual(PRODUCTS);
  });
});

describe('addRecentSearch', () => {
  it('moves a repeated search to the front', () => {
    expect(addRecentSearch(['b32', 'RCBO'], 'rcbo')).toEqual(['rcbo', 'b32']);
  });

  it('keeps the latest eight', () => {
    expect(addRecentSearch([...'abcdefgh'], 'z')).toEqual([...'zabcdefg']);
  });
});
