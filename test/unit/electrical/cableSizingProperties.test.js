import fc from 'fast-check';
import {getCableSpecs} from '~domain/electrical/cables';
import {
  checkSize,
  getRatedSelection,
  sizeCable,
} from '~domain/electrical/cableSizing';
import {
  createSizingReport,
  formatSizingReport,
} from '~domain/electrical/cableSizingReport';
import {
  ALL_SELECTIONS,
  PROPERTY_OPTIONS,
  buildCircuit,
} from './circuitFixtures';

const circuits = fc
  .record({
    selection: fc.constantFrom(...ALL_SELECTIONS),
    loadPercent: fc.integer({min: 10, max: 100}),
    circuitType: fc.constantFrom('power', 'lighting', 'ring'),
    lengthM: fc.integer({min: 1, max: 200}),
    curve: fc.constantFrom('B', 'C', 'D'),
    breakerRatingA: fc.constantFrom(6, 16, 32, 50, 63, 125),
    zeOhms: fc.constantFrom(0.05, 0.35, 0.8),
    temperatureC: fc.integer({min: 10, max: 55}),
    circuitCount: fc.constantFrom(1, 1, 2, 10),
    insulationLengthMm: fc.constantFrom(0, 0, 100, 500),
    has90CTerminals: fc.boolean(),
  })
  .map(({selection, loadPercent, ...inputs}) =>
    buildCircuit({
      ...selection,
      ...inputs,
      voltageV: selection.phase === 'three' ? 400 : 230,
      currentA: (inputs.breakerRatingA * loadPercent) / 100,
    }),
  )
  .filter(circuit => !sizeCable(circuit).refusal);

const sizedCircuits = circuits.filter(
  circuit => sizeCable(circuit).size.verdict !== 'fail',
);

const getSizeMm2 = circuit => {
  const {size} = sizeCable(circuit);
  return size && size.verdict !== 'fail' ? size.sizeMm2 : Infinity;
};

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), PROPERTY_OPTIONS);

describe('cable sizing', () => {
  it('gives a size within every limit', () => {
    assertProperty(sizedCircuits, circuit => {
      const {capacity, drop, zs} = sizeCable(circuit).size.checks;
      const minRatingA =
        circuit.circuitType === 'ring' ? 20 : circuit.breakerRatingA;
      const maxPercent = circuit.circuitType === 'lighting' ? 3 : 5;
      const ratios = [
        minRatingA / capacity.deratedRatingA,
        drop.dropPercent / maxPercent,
        zs.zsOhms / zs.maxZsOhms,
      ];
      expect(Math.max(...ratios)).toBeLessThan(1 + 1e-9);
    });
  });

  it('gives a size below which every size fails', () => {
    assertProperty(sizedCircuits, circuit => {
      const sizeMm2 = getSizeMm2(circuit);
      const viableSmallerSizes = getCableSpecs(getRatedSelection(circuit))
        .filter(spec => spec.sizeMm2 < sizeMm2)
        .filter(spec => checkSize(circuit, spec).verdict !== 'fail');
      expect(viableSmallerSizes).toEqual([]);
    });
  });

  it.each(['lengthM', 'temperatureC', 'circuitCount', 'insulationLengthMm'])(
    'never gives a smaller cable as %s rises',
    name => {
      assertProperty(circuits, fc.nat(40), (circuit, increase) => {
        const increasedCircuit = {...circuit, [name]: circuit[name] + increase};
        expect(getSizeMm2(increasedCircuit)).toBeGreaterThanOrEqual(
          getSizeMm2(circuit),
        );
      });
    },
  );

  it('has a figure for every term of the working', () => {
    assertProperty(circuits, circuit => {
      const report = createSizingReport(circuit, sizeCable(circuit));
      expect(formatSizingReport(report)).not.toMatch(
        /NaN|Infinity|undefined|null/,
      );
    });
  });
});
