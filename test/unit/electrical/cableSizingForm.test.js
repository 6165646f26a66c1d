import {formatSizingReport} from '~domain/electrical/cableSizingReport';
import {
  DEFAULT_CABLE_SIZING_INPUTS,
  convertVoltageDropInputs,
  evaluateCableSizingForm,
} from '~domain/electrical/forms/cableSizingForm';
import {
  DEFAULT_VOLTAGE_DROP_INPUTS,
  evaluateVoltageDropForm,
} from '~domain/electrical/forms/voltageDropForm';

const evaluateShower = inputs =>
  evaluateCableSizingForm({
    ...DEFAULT_CABLE_SIZING_INPUTS,
    load: '9.5',
    breakerRatingA: 50,
    lengthM: '18',
    ...inputs,
  });

describe('a 9.5 kW shower on a B50 over 18 m', () => {
  it.each([
    'Cable size: 10 mm²',
    'Capacity sets the size. 6 mm² fails it: 41.3 ≤ 50 > 47 A.',
    'Capacity (pass): 41.3 ≤ 50 ≤ 64 A',
    '4.4 mV/A/m × 41.3 A × 18 m ÷ 1000 = 3.27 V',
    'Earth loop Zs (pass): 0.49 of 0.87 \u2126',
    "the cable's own 4 mm² earth",
    'Not checked: TT systems, fault withstand',
  ])('shares "%s"', expected => {
    expect(formatSizingReport(evaluateShower().report)).toContain(expected);
  });

  it('states that armour as the only earth is not covered', () => {
    expect(evaluateShower({type: 'pvc_swa'}).report.assumptions[0]).toMatch(
      /Armour or conduit as the only earth is not covered/,
    );
  });

  it('suggests a 50 A breaker in place of a 40 A one', () => {
    expect(evaluateShower({breakerRatingA: 40}).suggestedRatingA).toBe(50);
  });

  it('allows for the power factor', () => {
    const {circuit} = evaluateShower({powerFactor: '0.9'});
    expect(circuit.currentA).toBeCloseTo(45.89);
  });

  it('uses a measured Ze', () => {
    const {circuit} = evaluateShower({earthing: 'measured', zeOhms: '0,2'});
    expect(circuit.zeOhms).toBe(0.2);
  });

  it('uses the ground temperature for buried cable', () => {
    const {circuit} = evaluateShower({type: 'pvc_swa', method: 'D'});
    expect(circuit.temperatureC).toBe(20);
  });

  it('treats cables as bunched when the method has no tray factor', () => {
    const {circuit} = evaluateShower({circuitCount: '2', arrangement: 'tray'});
    expect(circuit.arrangement).toBe('bunched');
  });

  it('gives no report while a collapsed input is invalid', () => {
    expect(evaluateShower({circuitCount: '1.5'})).toEqual({
      errors: {circuitCount: 'Enter a whole number from 1 to 99'},
      hasConditionError: true,
    });
  });
});

describe('inputs carried over from Voltage drop', () => {
  it('keep the load and run, with a breaker and circuit type to suit', () => {
    const inputs = {
      ...DEFAULT_VOLTAGE_DROP_INPUTS,
      currentA: '7',
      lengthM: '30',
      maxDropPercent: '3',
    };
    const {run} = evaluateVoltageDropForm(inputs);
    expect(convertVoltageDropInputs(inputs, run)).toMatchObject({
      load: '7',
      loadUnit: 'A',
      lengthM: '30',
      breakerRatingA: 10,
      circuitType: 'lighting',
    });
  });
});
