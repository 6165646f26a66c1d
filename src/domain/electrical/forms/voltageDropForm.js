import {findCableSpec} from '../cables';
import {
  MAX_DROP_PERCENT,
  checkRun,
  findExceededTerminalRating,
} from '../voltageDrop';
import {DEFAULT_CABLE_INPUTS, getCableErrors} from './cableFields';
import {
  CURRENT_FIELD,
  LENGTH_FIELD,
  VOLTAGE_FIELD,
  createNumberField,
  parseFields,
} from './numberFields';

export const DEFAULT_VOLTAGE_DROP_INPUTS = {
  ...DEFAULT_CABLE_INPUTS,
  currentA: '',
  lengthM: '',
  maxDropPercent: String(MAX_DROP_PERCENT.power),
  sizeMm2: 2.5,
};

const SCHEMAS = {
  currentA: CURRENT_FIELD,
  lengthM: LENGTH_FIELD,
  voltageV: VOLTAGE_FIELD,
  maxDropPercent: createNumberField({min: 0.1, max: 100, unit: '%'}),
};

/**
 * Returns the field errors, the parsed `run` (null until it is valid for a
 * tabulated cable) and the `result` (null until the size is tabulated too).
 */
export const evaluateVoltageDropForm = inputs => {
  const {values, errors, isComplete} = parseFields(SCHEMAS, inputs);
  const cableErrors = getCableErrors(inputs);
  if (cableErrors.cable) {
    return {errors: {...errors, ...cableErrors}, run: null, result: null};
  }
  const run = isComplete ? values : null;
  const spec = findCableSpec(inputs, inputs.sizeMm2);
  if (!spec) {
    return {errors: {...errors, sizeMm2: 'Choose a size'}, run, result: null};
  }
  const result = run && {
    spec,
    ...checkRun(spec, run),
    exceededTerminalRatingA: findExceededTerminalRating(
      inputs,
      spec.sizeMm2,
      run.currentA,
    ),
  };
  return {errors, run, result};
};
