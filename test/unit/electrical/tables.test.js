import {
  CABLE_TYPES,
  findCableSpec,
  getCableSpecs,
  getCableTypes,
  getMethods,
  getPhases,
} from '~domain/electrical/cables';
import {
  BEND_COUNTS,
  getConduitFactor,
  getConduitSpecs,
  getRunLengths,
} from '~domain/electrical/conduits';
import {
  AIR_TEMPERATURE_FACTORS,
  GROUND_TEMPERATURE_FACTORS,
  GROUPING_FACTORS,
  INSULATION_FACTORS,
} from '~domain/electrical/tables/correctionFactors';
import {
  MAX_ZS_OHMS,
  RESISTANCES_MOHM_PER_M,
} from '~domain/electrical/tables/earthFaultLoop';
import {ALL_SELECTIONS} from './circuitFixtures';

const sortAscending = values => [...values].sort((a, b) => a - b);
const sortStrictly = values => sortAscending([...new Set(values)]);

describe.each(ALL_SELECTIONS)('$type, $phase phase, method $method', cable => {
  const specs = getCableSpecs(cable);

  it('has a rating that rises with size', () => {
    const ratings = specs.map(spec => spec.ratingA);
    expect(ratings).toEqual(sortStrictly(ratings));
  });

  it('has an mV/A/m that falls with size', () => {
    const drops = specs.map(spec => spec.mVAm);
    expect(drops).toEqual(sortStrictly(drops).reverse());
  });

  it('has no mV/A/m below the hot resistance of the conductors', () => {
    const resistances =
      RESISTANCES_MOHM_PER_M[cable.type === 'flex' ? 'flexible' : 'rigid'];
    const heating =
      1 + 0.004 * (CABLE_TYPES[cable.type].conductorTemperatureC - 20);
    const pathFactor = cable.phase === 'three' ? Math.sqrt(3) : 2;
    const ratios = specs.map(
      ({sizeMm2, mVAm}) => mVAm / (pathFactor * resistances[sizeMm2] * heating),
    );
    // The tables are rounded to two significant digits.
    expect(Math.min(...ratios)).toBeGreaterThan(0.96);
  });
});

describe('cable tables', () => {
  it('gives z, not the resistive part, for 300 mm² multicore', () => {
    const cable = {type: 'multicore', method: 'C', phase: 'single'};
    expect(findCableSpec(cable, 300).mVAm).toBe(0.21);
  });

  it('omits an empty cell instead of reading it as zero', () => {
    const cable = {type: 'singles', method: 'A', phase: 'single'};
    expect(findCableSpec(cable, 400)).toBeUndefined();
  });

  it.each([
    ['singles', 'C', 'single', 185, 436],
    ['singles', 'A', 'three', 16, 56],
    ['xlpe_swa', 'D', 'single', 4, 43],
    ['pvc_swa', 'C', 'three', 1.5, 18],
  ])(
    'avoids the known misprint in %s, method %s, %s phase, %d mm²',
    (type, method, phase, sizeMm2, expectedA) => {
      expect(findCableSpec({type, method, phase}, sizeMm2).ratingA).toBe(
        expectedA,
      );
    },
  );

  it('offers twin and earth for single phase only', () => {
    expect(getPhases('twin_and_earth')).toEqual(['single']);
  });

  it('leaves twin and earth out of the three-phase types', () => {
    expect(getCableTypes('three')).not.toContain('twin_and_earth');
  });

  it('offers no conduit method for SWA', () => {
    expect(getMethods('pvc_swa', 'single')).toEqual(['C', 'D', 'E']);
  });
});

describe('correction factors', () => {
  it.each([
    ...Object.entries(AIR_TEMPERATURE_FACTORS),
    ...Object.entries(GROUND_TEMPERATURE_FACTORS),
    ...Object.entries(GROUPING_FACTORS),
    ['insulation', INSULATION_FACTORS],
  ])('never rise along the table for %s', (_name, rows) => {
    const factors = rows.map(([, factor]) => factor);
    expect(factors).toEqual(sortAscending(factors).reverse());
  });
});

describe('maximum Zs', () => {
  it.each([
    ['B', 5],
    ['C', 10],
    ['D', 20],
  ])('is 230 × 0.95 ÷ the trip current for Type %s', (curve, multiple) => {
    const errors = Object.entries(MAX_ZS_OHMS[curve]).map(([ratingA, ohms]) =>
      Math.abs(ohms - 218.5 / (multiple * ratingA)),
    );
    expect(Math.max(...errors)).toBeLessThan(0.00501);
  });
});

describe('conduit tables', () => {
  it.each(['pvc', 'steel'])('gives the area of the bore for %s', material => {
    const errors = getConduitSpecs(material).map(({boreMm, internalAreaMm2}) =>
      Math.abs(internalAreaMm2 - (Math.PI * boreMm ** 2) / 4),
    );
    expect(Math.max(...errors)).toBeLessThan(0.051);
  });

  it.each(BEND_COUNTS)(
    'lowers the factor with length at %d bends',
    bendCount => {
      const factors = getRunLengths(bendCount).map(lengthM =>
        getConduitFactor(25, {lengthM, bendCount}),
      );
      expect(factors).toEqual(sortStrictly(factors).reverse());
    },
  );
});
