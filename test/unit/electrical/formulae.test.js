import {
  DEFAULT_POWER_FACTOR_INPUTS,
  DEFAULT_THREE_PHASE_INPUTS,
  editOhmsLawEntry,
  evaluateOhmsLawForm,
  evaluatePowerFactorForm,
  evaluateThreePhaseForm,
} from '~domain/electrical/forms/formulaeForms';
import {calculateCurrent} from '~domain/electrical/formulae';

const evaluateEdits = (...edits) =>
  evaluateOhmsLawForm({
    entries: edits.reduce(
      (entries, [name, text]) => editOhmsLawEntry(entries, name, text),
      [],
    ),
  });

describe("Ohm's law", () => {
  const HEATER = {
    voltageV: 230,
    currentA: 10,
    resistanceOhms: 23,
    powerW: 2300,
  };

  it.each([
    ['voltageV', 'currentA'],
    ['voltageV', 'resistanceOhms'],
    ['voltageV', 'powerW'],
    ['currentA', 'resistanceOhms'],
    ['currentA', 'powerW'],
    ['resistanceOhms', 'powerW'],
  ])('derives the rest from %s and %s', (...names) => {
    const edits = names.map(name => [name, String(HEATER[name])]);
    expect(evaluateEdits(...edits).result).toEqual(HEATER);
  });

  it('is driven by the two most recently edited fields', () => {
    const {result} = evaluateEdits(
      ['voltageV', '230'],
      ['currentA', '10'],
      ['resistanceOhms', '5'],
    );
    expect(result.voltageV).toBe(50);
  });

  it('drops a cleared field before a filled one', () => {
    const {result} = evaluateEdits(
      ['voltageV', '230'],
      ['currentA', ''],
      ['resistanceOhms', '46'],
    );
    expect(result.currentA).toBe(5);
  });

  it('gives a message and no result for zero resistance', () => {
    expect(
      evaluateEdits(['voltageV', '230'], ['resistanceOhms', '0']),
    ).toMatchObject({
      errors: {resistanceOhms: expect.stringMatching(/^Enter 0.001 to/)},
      result: null,
    });
  });
});

describe('three-phase power', () => {
  const evaluateForm = inputs =>
    evaluateThreePhaseForm({...DEFAULT_THREE_PHASE_INPUTS, ...inputs}).result;

  it('gives 13,856 W for 20 A at the default 400 V (Engineering ToolBox)', () => {
    expect(evaluateForm({currentA: '20'}).powerKw).toBeCloseTo(13.856, 3);
  });

  it('converts kW to amps with √3 × 400 V', () => {
    const inputs = {knownField: 'powerKw', powerKw: '22', powerFactor: '0.8'};
    expect(evaluateForm(inputs).currentA).toBeCloseTo(39.693, 3);
  });
});

describe('design current', () => {
  it('is 41.3 A for a 9.5 kW shower (Elec-Mate)', () => {
    const load = {phase: 'single', powerKw: 9.5, voltageV: 230, powerFactor: 1};
    expect(calculateCurrent(load)).toBeCloseTo(41.3, 1);
  });
});

describe('power factor', () => {
  const evaluateForm = inputs =>
    evaluatePowerFactorForm({...DEFAULT_POWER_FACTOR_INPUTS, ...inputs});

  it.each([
    ['Electrical Wiki', '164.6', '0.86', '0.95', 44, 0],
    ['How Engineering Works', '5', '0.75', '0.9', 1.99, 2],
    ['Node and Volt', '100', '0.75', '0.95', 55.3, 1],
  ])(
    'matches the correction published by %s',
    (_source, powerKw, powerFactor, targetPowerFactor, expected, places) => {
      const {result} = evaluateForm({
        knownField: 'powerFactor',
        powerKw,
        powerFactor,
        targetPowerFactor,
      });
      expect(result.correctionKvar).toBeCloseTo(expected, places);
    },
  );

  it('solves the 3-4-5 power triangle', () => {
    expect(
      evaluateForm({powerKw: '4', apparentPowerKva: '5'}).result,
    ).toMatchObject({powerFactor: 0.8, reactivePowerKvar: expect.closeTo(3)});
  });

  it('refuses more kW than kVA', () => {
    expect(evaluateForm({powerKw: '6', apparentPowerKva: '5'})).toEqual({
      errors: {apparentPowerKva: "kVA can't be less than kW"},
      result: null,
    });
  });

  it('needs no correction above the target', () => {
    const {result} = evaluateForm({powerKw: '99', apparentPowerKva: '100'});
    expect(result.correctionKvar).toBe(0);
  });
});
