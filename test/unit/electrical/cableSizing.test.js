import {sizeCable} from '~domain/electrical/cableSizing';
import {buildCircuit} from './circuitFixtures';

const sizeCircuit = overrides => sizeCable(buildCircuit(overrides));
const getChecks = overrides => sizeCircuit(overrides).size.checks;

describe('capacity', () => {
  it('sizes on the breaker, not the load', () => {
    // 2.5 mm² carries the 26 A load, but not 32 A ÷ 0.94 = 34.04 A.
    const {size} = sizeCircuit({currentA: 26.09, temperatureC: 35});
    expect(size.sizeMm2).toBe(4);
  });

  it('needs a tabulated 34.04 A behind a 32 A breaker at 35 °C', () => {
    const {requiredRatingA, factors} = getChecks({temperatureC: 35}).capacity;
    expect(requiredRatingA / factors.temperature).toBeCloseTo(34.04);
  });

  it('accepts a derated rating exactly equal to the breaker', () => {
    // 40 A × 0.8 = 32 A.
    const {size} = sizeCircuit({
      type: 'multicore',
      method: 'E',
      circuitCount: 2,
    });
    expect(size.sizeMm2).toBe(4);
  });

  it.each([
    ['temperature', {temperatureC: 31}, 0.94],
    ['temperature', {temperatureC: 26}, 1],
    ['temperature', {temperatureC: 5}, 1.03],
    ['grouping', {circuitCount: 10}, 0.45],
    ['insulation', {insulationLengthMm: 51}, 0.78],
    ['insulation', {insulationLengthMm: 401}, 0.5],
  ])('reads the %s factor on the safe side for %j', (name, input, expected) => {
    expect(getChecks(input).capacity.factors[name]).toBe(expected);
  });

  it.each(['100', '101', '102', '103'])(
    'does not derate method %s for insulation twice',
    method => {
      const {factors} = getChecks({method, insulationLengthMm: 500}).capacity;
      expect(factors).toEqual({temperature: 1});
    },
  );

  it('applies the insulation factor to no more than the clipped rating', () => {
    const {capacity} = getChecks({
      type: 'multicore',
      method: 'E',
      insulationLengthMm: 500,
    });
    // 10 mm² is 70 A in free air, but 63 A clipped: 31.5 A fails.
    expect(capacity.deratedRatingA).toBe(85 * 0.5);
  });

  it('halves the rating above 10 mm² for any length of insulation', () => {
    const {capacity} = getChecks({
      type: 'singles',
      breakerRatingA: 63,
      insulationLengthMm: 50,
    });
    expect(capacity.factors.insulation).toBe(0.5);
  });

  it('takes the ground temperature factor and 0.9 for buried cable', () => {
    const {capacity} = getChecks({
      type: 'pvc_swa',
      method: 'D',
      temperatureC: 25,
    });
    expect(capacity.factors).toEqual({temperature: 0.95, buried: 0.9});
  });

  it('rates 90 °C cable at 70 °C by default', () => {
    expect(sizeCircuit({type: 'xlpe_swa'}).size).toMatchObject({
      sizeMm2: 4,
      ratingA: 38,
    });
  });

  it('uses the 90 °C rating when the terminals allow it', () => {
    const {size} = sizeCircuit({type: 'xlpe_swa', has90CTerminals: true});
    expect(size).toMatchObject({sizeMm2: 2.5, ratingA: 36});
  });

  it('reads single-phase SWA from the two-loaded-core column', () => {
    // The three-phase column gives 25 A, which would need the next size.
    const {size} = sizeCircuit({
      type: 'pvc_swa',
      currentA: 20,
      breakerRatingA: 25,
    });
    expect(size).toMatchObject({sizeMm2: 2.5, ratingA: 28});
  });
});

describe('refusals', () => {
  it.each([
    ['a load above the breaker', {currentA: 32.01}, 'breaker'],
    ['a temperature beyond the table', {temperatureC: 61}, 'temperatureC'],
    ['grouping beyond the table', {circuitCount: 21}, 'circuitCount'],
    [
      'grouped buried cables',
      {type: 'pvc_swa', method: 'D', circuitCount: 2},
      'circuitCount',
    ],
    [
      'a tray factor for clipped cable',
      {circuitCount: 2, arrangement: 'tray'},
      'circuitCount',
    ],
    [
      'flex in insulation',
      {type: 'flex', method: 'free_air', insulationLengthMm: 50},
      'insulationLengthMm',
    ],
    ['SWA in conduit', {type: 'pvc_swa', method: 'B'}, 'cable'],
    ['three-phase twin and earth', {phase: 'three'}, 'cable'],
    ['a 40 A ring', {circuitType: 'ring', breakerRatingA: 40}, 'circuitType'],
    ['a Ze above the Zs limit', {type: 'singles', curve: 'D'}, 'zeOhms'],
  ])('refuses %s', (_name, overrides, field) => {
    expect(sizeCircuit(overrides).refusal.field).toBe(field);
  });
});

describe('minimum size', () => {
  it.each([
    ['lighting', 1],
    ['power', 1.5],
  ])('is enforced for %s', (circuitType, expectedMm2) => {
    expect(
      sizeCircuit({circuitType, currentA: 1, breakerRatingA: 6}),
    ).toMatchObject({
      size: {sizeMm2: expectedMm2},
      decidingCheckId: 'minimumSize',
    });
  });
});

describe('voltage drop', () => {
  it('holds lighting to 3%', () => {
    // 1 mm² drops 44 × 5 × 40 ÷ 1000 = 8.8 V, which is 3.8%.
    expect(
      sizeCircuit({
        circuitType: 'lighting',
        currentA: 5,
        breakerRatingA: 6,
        lengthM: 40,
      }),
    ).toMatchObject({size: {sizeMm2: 1.5}, decidingCheckId: 'drop'});
  });

  it('reports the largest size as a fail when none passes', () => {
    expect(sizeCircuit({lengthM: 500}).size).toMatchObject({
      sizeMm2: 16,
      verdict: 'fail',
    });
  });
});

describe('Zs', () => {
  it('can decide the size', () => {
    // 4 mm²: 0.35 + 16.71 × 20 × 1.2 ÷ 1000 = 0.75, above a C32's 0.68.
    expect(sizeCircuit({curve: 'C', lengthM: 20})).toMatchObject({
      size: {sizeMm2: 6},
      decidingCheckId: 'zs',
    });
  });

  it.each([
    ['B', 1.37],
    ['C', 0.68],
  ])('uses the 0.4 s limit for a %s32', (curve, expectedOhms) => {
    expect(getChecks({curve}).zs.maxZsOhms).toBe(expectedOhms);
  });

  it('fails a value that only rounds to the limit', () => {
    // 4 mm²: 1.17 + 0.20052 = 1.37052.
    expect(sizeCircuit({zeOhms: 1.17}).smallerSize.checks.zs.verdict).toBe(
      'fail',
    );
  });

  it('uses an equal core and 1.28 for cable at 90 °C', () => {
    const {zs} = getChecks({type: 'xlpe_swa', has90CTerminals: true});
    expect(zs.zsOhms).toBeCloseTo(0.35 + (2 * 7.41 * 10 * 1.28) / 1000, 6);
  });

  const SUBMAIN = {
    type: 'pvc_swa',
    currentA: 120,
    breakerRatingA: 125,
    zeOhms: 0.1,
    temperatureC: 40,
    circuitCount: 2,
  };

  it('is unchecked above 35 mm²', () => {
    expect(sizeCircuit(SUBMAIN).size).toMatchObject({
      sizeMm2: 70,
      verdict: 'unchecked',
    });
  });

  it('rejects a size above 35 mm² whose resistance alone fails', () => {
    // 70 mm² adds 0.0129 to 0.34, above the limit of 0.35; 95 mm² adds 0.0093.
    const {size} = sizeCircuit({...SUBMAIN, zeOhms: 0.34, lengthM: 20});
    expect(size.sizeMm2).toBe(95);
  });

  it.each([
    [220, 1.31],
    [240, 1.37],
    [110, null],
  ])('at %d V has a limit of %s', (voltageV, expectedOhms) => {
    expect(getChecks({voltageV}).zs.maxZsOhms).toBe(expectedOhms);
  });
});

describe('ring final', () => {
  const RING = {circuitType: 'ring', currentA: 32, lengthM: 40};

  it('drops a quarter of the radial figure: 5.76 V (Electricians Forums)', () => {
    expect(getChecks(RING).drop.dropV).toBeCloseTo(5.76);
  });

  it('divides r1 + r2 by four', () => {
    expect(getChecks(RING).zs.zsOhms).toBeCloseTo(0.35 + 0.23412, 5);
  });

  it('needs 2.5 mm² although 1.5 mm² is rated 20 A', () => {
    expect(sizeCircuit(RING).size.sizeMm2).toBe(2.5);
  });

  it('needs 4 mm² when 2.5 mm² is rated below 20 A', () => {
    expect(sizeCircuit({...RING, method: '101'}).size.sizeMm2).toBe(4);
  });
});
