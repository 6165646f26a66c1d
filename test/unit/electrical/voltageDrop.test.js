import fc from 'fast-check';
import {getCableSpecs} from '~domain/electrical/cables';
import {getPhaseChanges} from '~domain/electrical/forms/cableFields';
import {
  DEFAULT_VOLTAGE_DROP_INPUTS,
  evaluateVoltageDropForm,
} from '~domain/electrical/forms/voltageDropForm';
import {
  calculateVoltageDrop,
  suggestSize,
} from '~domain/electrical/voltageDrop';
import {ALL_SELECTIONS, PROPERTY_OPTIONS} from './circuitFixtures';

const TWIN_AND_EARTH = {type: 'twin_and_earth', method: 'C', phase: 'single'};
const RUN = {voltageV: 230, currentA: 32, lengthM: 25, maxDropPercent: 5};

const evaluateForm = inputs =>
  evaluateVoltageDropForm({
    ...DEFAULT_VOLTAGE_DROP_INPUTS,
    currentA: '32',
    lengthM: '25',
    sizeMm2: 6,
    ...inputs,
  });

describe('voltage drop', () => {
  it('passes 32 A over a one-way 25 m of 6 mm² at 5.84 V and 2.54%', () => {
    expect(evaluateForm().result).toMatchObject({
      dropV: expect.closeTo(5.84),
      dropPercent: expect.closeTo(2.54),
      verdict: 'pass',
    });
  });

  it('gives 23.04 V for 2.5 mm², 32 A and 40 m (Electricians Forums)', () => {
    const {result} = evaluateForm({sizeMm2: 2.5, lengthM: '40'});
    expect(result.dropV).toBeCloseTo(23.04);
  });

  describe('three phase, 100 A over 150 m of 35 mm² SWA', () => {
    const {result} = evaluateForm({
      ...getPhaseChanges('three'),
      type: 'pvc_swa',
      sizeMm2: 35,
      currentA: '100',
      lengthM: '150',
    });

    it('gives 16.5 V, with no further √3 (CSE Distributors)', () => {
      expect(result.dropV).toBeCloseTo(16.5);
    });

    it('takes the percentage of 400 V', () => {
      expect(result.dropPercent).toBeCloseTo(4.125, 3);
    });
  });

  it('passes every run that is exactly on its limit', () => {
    // 4.4 × 25 A × L ÷ 1000 ÷ 220 V is exactly L ÷ 20 per cent.
    const verdicts = Array.from({length: 200}, (_, index) => index + 1).map(
      lengthM =>
        calculateVoltageDrop(4.4, {
          voltageV: 220,
          currentA: 25,
          lengthM,
          maxDropPercent: lengthM / 20,
        }).verdict,
    );
    expect(verdicts).not.toContain('fail');
  });

  it('fails a run that only rounds to the limit', () => {
    expect(evaluateForm({lengthM: '49.24'}).result.verdict).toBe('fail');
  });

  it('rounds the longest passing run down', () => {
    expect(evaluateForm().result.maxLengthM).toBe(49.2);
  });

  it('flags an overload separately from a passing drop', () => {
    expect(evaluateForm({sizeMm2: 1, lengthM: '5'}).result).toMatchObject({
      dropPercent: expect.closeTo(3.06),
      verdict: 'pass',
      isOverloaded: true,
    });
  });

  it('flags a current that needs 90 °C terminals', () => {
    const {result} = evaluateForm({type: 'xlpe_swa', sizeMm2: 2.5});
    expect(result.exceededTerminalRatingA).toBe(28);
  });

  it.each([
    ['currentA', '2001'],
    ['lengthM', '2001'],
    ['voltageV', '1001'],
    ['voltageV', '0.9'],
  ])('blanks the result when %s is %s', (name, text) => {
    expect(evaluateForm({[name]: text})).toMatchObject({
      errors: {[name]: expect.any(String)},
      result: null,
    });
  });

  it('gives no three-phase result for twin and earth', () => {
    expect(evaluateForm(getPhaseChanges('three'))).toMatchObject({
      errors: {cable: expect.stringContaining('no three phase rating')},
      result: null,
    });
  });

  it('asks for a size when the chosen one is not in the table', () => {
    expect(evaluateForm({sizeMm2: 25}).errors.sizeMm2).toBe('Choose a size');
  });
});

describe('suggested size', () => {
  it('is 16 mm² for 32 A over 100 m', () => {
    expect(suggestSize(TWIN_AND_EARTH, {...RUN, lengthM: 100}).sizeMm2).toBe(
      16,
    );
  });

  it('carries the current when a smaller size would pass on drop', () => {
    expect(suggestSize(TWIN_AND_EARTH, {...RUN, lengthM: 1}).sizeMm2).toBe(4);
  });

  it('is null when nothing passes', () => {
    expect(suggestSize(TWIN_AND_EARTH, {...RUN, lengthM: 2000})).toBeNull();
  });

  const selections = fc.constantFrom(...ALL_SELECTIONS);
  const runs = fc.record({
    voltageV: fc.constantFrom(110, 230, 400),
    currentA: fc.integer({min: 1, max: 200}),
    lengthM: fc.integer({min: 1, max: 300}),
    maxDropPercent: fc.constantFrom(3, 5),
  });

  it('is the first size that passes in whole-number arithmetic', () => {
    fc.assert(
      fc.property(selections, runs, (selection, run) => {
        const expected = getCableSpecs(selection).find(
          ({mVAm, ratingA}) =>
            ratingA >= run.currentA &&
            Math.round(mVAm * 1000) * run.currentA * run.lengthM <=
              run.maxDropPercent * run.voltageV * 10000,
        );
        expect(suggestSize(selection, run)).toEqual(expected ?? null);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never shrinks on a longer run', () => {
    fc.assert(
      fc.property(selections, runs, fc.nat(300), (selection, run, extraM) => {
        const getSize = lengthM =>
          suggestSize(selection, {...run, lengthM})?.sizeMm2 ?? Infinity;
        expect(getSize(run.lengthM + extraM)).toBeGreaterThanOrEqual(
          getSize(run.lengthM),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
