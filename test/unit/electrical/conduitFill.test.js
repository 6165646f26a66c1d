import fc from 'fast-check';
import {
  calculateFactorCapacity,
  calculateFillCapacity,
  checkConduit,
} from '~domain/electrical/conduitFill';
import {layOutCables} from '~domain/electrical/conduitLayout';
import {
  findConduitCable,
  findConduitSpec,
  getConduitCables,
  getConduitSpecs,
} from '~domain/electrical/conduits';
import {
  DEFAULT_CONDUIT_FILL_INPUTS,
  addCable,
  evaluateConduitFillForm,
} from '~domain/electrical/forms/conduitFillForm';
import {PROPERTY_OPTIONS} from './circuitFixtures';

const buildSingles = (sizeMm2, count) => ({kind: 'stranded', sizeMm2, count});

const evaluateForm = (cables, inputs) =>
  evaluateConduitFillForm({...DEFAULT_CONDUIT_FILL_INPUTS, cables, ...inputs})
    .result;

describe('the 40% rule', () => {
  it('passes six 2.5 mm² singles on the bore of 20 mm PVC at 38.4%', () => {
    expect(evaluateForm([buildSingles(2.5, 6)])).toMatchObject({
      fill: {fillPercent: expect.closeTo(38.449, 3)},
      verdict: 'pass',
    });
  });

  it('fails six 6 mm² singles at 65% and suggests 25 mm', () => {
    expect(evaluateForm([buildSingles(6, 6)])).toMatchObject({
      fill: {fillPercent: expect.closeTo(65, 1)},
      verdict: 'fail',
      suggestion: {diameterMm: 25, verdict: 'pass'},
    });
  });

  it('suggests nothing when the largest conduit fails', () => {
    expect(evaluateForm([buildSingles(25, 20)]).suggestion).toBeNull();
  });

  it('raises the count of a cable that is added again', () => {
    expect(addCable([buildSingles(4, 2)], buildSingles(4))).toEqual([
      buildSingles(4, 3),
    ]);
  });
});

describe('cable factors', () => {
  it('fail six 2.5 mm² singles over 5 m with three bends', () => {
    const inputs = {lengthM: '5', bendCount: 3};
    expect(evaluateForm([buildSingles(2.5, 6)], inputs)).toMatchObject({
      fill: {verdict: 'pass'},
      factors: {cableFactor: 180, conduitFactor: 141, verdict: 'fail'},
      verdict: 'fail',
    });
  });

  it('pass six 4 mm² singles in 20 mm at 348, where 40% fails (R&M)', () => {
    expect(evaluateForm([buildSingles(4, 6)], {lengthM: '3'})).toMatchObject({
      fill: {verdict: 'fail'},
      factors: {cableFactor: 348, verdict: 'pass'},
      verdict: 'fail',
    });
  });

  it('rule out 16 mm for the same cables (R&M)', () => {
    const inputs = {lengthM: '3', diameterMm: 16};
    expect(evaluateForm([buildSingles(4, 6)], inputs).factors.verdict).toBe(
      'fail',
    );
  });

  it('use the next longer row between lengths', () => {
    const inputs = {lengthM: '5.1', bendCount: 2};
    expect(
      evaluateForm([buildSingles(1.5, 3)], inputs).factors.conduitFactor,
    ).toBe(182);
  });

  it('fail a run longer than the table', () => {
    const inputs = {lengthM: '5.1', bendCount: 3};
    expect(evaluateForm([buildSingles(1.5, 1)], inputs).factors).toEqual({
      verdict: 'fail',
      reason: 'With these bends the limit is 5 m. Add a draw-in box.',
    });
  });

  it('never pass a cable that has no factor', () => {
    const cables = [{kind: 'twin_and_earth', sizeMm2: 1, count: 1}];
    expect(evaluateForm(cables, {lengthM: '2'}).verdict).toBe('unchecked');
  });

  it('never pass a conduit that has no factor', () => {
    const inputs = {diameterMm: 50, lengthM: '5'};
    expect(evaluateForm([buildSingles(4, 3)], inputs).verdict).toBe(
      'unchecked',
    );
  });
});

describe('capacities of 20 mm PVC', () => {
  const conduit = findConduitSpec('pvc', 20);

  it.each([
    [1.5, 9, 14, 6],
    [2.5, 6, 10, 4],
    [4, 4, 7, 3],
    [6, 3, 5, 2],
  ])('for %d mm² are %d, %d and %d', (sizeMm2, ...expected) => {
    const cable = findConduitCable(buildSingles(sizeMm2));
    expect([
      calculateFillCapacity(conduit, cable),
      calculateFactorCapacity(conduit, cable, {lengthM: 3, bendCount: 0}),
      calculateFactorCapacity(conduit, cable, {lengthM: 10, bendCount: 2}),
    ]).toEqual(expected);
  });
});

describe('cross-section', () => {
  const conduits = fc.constantFrom(...getConduitSpecs('steel'));
  const cableLists = fc.array(
    fc
      .tuple(
        fc.constantFrom(...getConduitCables('stranded').slice(0, 8)),
        fc.integer({min: 1, max: 8}),
      )
      .map(([cable, count]) => ({...cable, count})),
    {minLength: 1, maxLength: 3},
  );

  it('keeps cables inside the bore and clear of each other', () => {
    fc.assert(
      fc.property(conduits, cableLists, ({boreMm}, cables) => {
        const {circles} = layOutCables(boreMm, cables);
        const gaps = circles.flatMap(({x, y, radius}, index) => [
          boreMm / 2 - Math.hypot(x, y) - radius,
          ...circles
            .slice(index + 1)
            .map(
              other =>
                Math.hypot(x - other.x, y - other.y) - radius - other.radius,
            ),
        ]);
        expect(Math.min(...gaps)).toBeGreaterThan(-0.001);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('draws every cable when the fill passes', () => {
    fc.assert(
      fc.property(conduits, cableLists, (conduit, cables) => {
        fc.pre(checkConduit(conduit, cables, null).verdict === 'pass');
        expect(layOutCables(conduit.boreMm, cables).omittedCount).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('omits a cable wider than the bore', () => {
    const cable = {overallDiameterMm: 19.4, count: 2};
    expect(layOutCables(12.2, [cable])).toEqual({circles: [], omittedCount: 2});
  });
});
