import {PHASES} from '../cables';
import {OHM} from '../figures';
import {
  calculateCorrection,
  calculateCurrent,
  calculatePowerTriangle,
  calculateThreePhasePower,
  solveOhmsLaw,
} from '../formulae';
import {isAtMost} from '../limits';
import {
  CURRENT_FIELD,
  POWER_FACTOR_FIELD,
  POWER_FIELD,
  VOLTAGE_FIELD,
  createNumberField,
  parseFields,
} from './numberFields';

/** `entries` holds up to two `{name, text}`, the most recently edited last. */
export const DEFAULT_OHMS_LAW_INPUTS = {entries: []};

export const DEFAULT_THREE_PHASE_INPUTS = {
  knownField: 'currentA',
  voltageV: String(PHASES.three.nominalVoltageV),
  currentA: '',
  powerKw: '',
  powerFactor: '1',
};

export const DEFAULT_POWER_FACTOR_INPUTS = {
  knownField: 'apparentPowerKva',
  powerKw: '',
  apparentPowerKva: '',
  powerFactor: '',
  targetPowerFactor: '0.95',
};

const SCHEMAS = {
  voltageV: VOLTAGE_FIELD,
  currentA: CURRENT_FIELD,
  resistanceOhms: createNumberField({min: 0.001, max: 1e6, unit: ` ${OHM}`}),
  powerW: createNumberField({min: 0.001, max: 2e6, unit: ' W'}),
  powerKw: POWER_FIELD,
  apparentPowerKva: createNumberField({min: 0.001, max: 10000, unit: ' kVA'}),
  powerFactor: POWER_FACTOR_FIELD,
  targetPowerFactor: POWER_FACTOR_FIELD,
};

const parseNamedFields = (names, inputs) =>
  parseFields(
    Object.fromEntries(names.map(name => [name, SCHEMAS[name]])),
    inputs,
  );

/** Records an edit. A blank entry is evicted before a filled one. */
export const editOhmsLawEntry = (entries, name, text) =>
  [
    ...entries.filter(entry => entry.name !== name && entry.text.trim() !== ''),
    {name, text},
  ].slice(-2);

/** `texts` holds the typed fields; the other two are derived in `result`. */
export const evaluateOhmsLawForm = ({entries}) => {
  const texts = Object.fromEntries(entries.map(({name, text}) => [name, text]));
  const {values, errors, isComplete} = parseNamedFields(
    Object.keys(texts),
    texts,
  );
  const result =
    isComplete && entries.length === 2 ? solveOhmsLaw(values) : null;
  return {texts, errors, result};
};

export const evaluateThreePhaseForm = inputs => {
  const {values, errors, isComplete} = parseNamedFields(
    ['voltageV', 'powerFactor', inputs.knownField],
    inputs,
  );
  if (!isComplete) {
    return {errors, result: null};
  }
  const powerKw = values.powerKw ?? calculateThreePhasePower(values);
  const result = {
    ...values,
    ...calculatePowerTriangle(powerKw, values.powerFactor),
    currentA: values.currentA ?? calculateCurrent({...values, phase: 'three'}),
  };
  return {errors, result};
};

/** The target is optional: without one, `result.correctionKvar` is null. */
export const evaluatePowerFactorForm = inputs => {
  const {values, errors} = parseNamedFields(
    ['powerKw', inputs.knownField, 'targetPowerFactor'],
    inputs,
  );
  const {powerKw, apparentPowerKva, targetPowerFactor} = values;
  const isComplete = 'powerKw' in values && inputs.knownField in values;
  if (!isComplete || errors.targetPowerFactor) {
    return {errors, result: null};
  }
  const powerFactor = values.powerFactor ?? powerKw / apparentPowerKva;
  if (powerFactor > 1) {
    return {
      errors: {apparentPowerKva: "kVA can't be less than kW"},
      result: null,
    };
  }
  const result = {
    ...calculatePowerTriangle(powerKw, powerFactor),
    powerFactor,
    targetPowerFactor,
    correctionKvar: null,
  };
  if (targetPowerFactor === undefined) {
    return {errors, result};
  }
  // A load already at or above the target needs no capacitors.
  const correctionKvar = isAtMost(targetPowerFactor, powerFactor)
    ? 0
    : calculateCorrection(result);
  return {errors, result: {...result, correctionKvar}};
};
