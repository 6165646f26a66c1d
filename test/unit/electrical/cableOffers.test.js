import {
  describeOfferLength,
  getOfferParams,
  isJointNeeded,
  isOfferInStock,
} from '~domain/electrical/cableOffers';
import {buildCircuit} from './circuitFixtures';

const buildLine = ({stockQty = null, ...overrides} = {}) => ({
  product: {unit: 'drum', stockQty},
  qty: 1,
  unitLengthM: 50,
  isOneLength: true,
  ...overrides,
});

describe('offer parameters', () => {
  it('are null when no size passes', () => {
    const report = {sizeMm2: 16, verdict: 'fail'};
    expect(getOfferParams({circuit: buildCircuit(), report})).toBeNull();
  });

  it.each([
    [true, 'three_phase_and_neutral'],
    [false, 'three_phase'],
  ])('follow hasNeutral = %s for three phase', (hasNeutral, expected) => {
    const circuit = buildCircuit({phase: 'three', hasNeutral});
    const report = {sizeMm2: 4, verdict: 'pass'};
    expect(getOfferParams({circuit, report}).conductors).toBe(expected);
  });
});

describe('an offer', () => {
  const CUT = buildLine({qty: 18, unitLengthM: 1});
  const TWO_DRUMS = buildLine({qty: 2, isOneLength: false});

  it.each([
    ['18 m cut', [CUT]],
    ['2 × 50 m drum', [TWO_DRUMS]],
    ['3 colours, each 18 m cut', [CUT, CUT, CUT]],
    ['3 colours', [CUT, CUT, buildLine()]],
  ])('is described as "%s"', (expected, lines) => {
    expect(describeOfferLength({lines})).toBe(expected);
  });

  it.each([
    [false, true],
    [true, false],
  ])('of two drums with isRing = %s needs a joint: %s', (isRing, expected) => {
    expect(isJointNeeded({lines: [TWO_DRUMS]}, {isRing})).toBe(expected);
  });

  it.each([
    [18, true],
    [17, false],
    [null, null],
  ])('of 18 m with a stock of %s is in stock: %s', (stockQty, expected) => {
    const lines = [buildLine({qty: 18, stockQty})];
    expect(isOfferInStock({lines})).toBe(expected);
  });
});
