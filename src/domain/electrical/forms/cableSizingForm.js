import {CABLE_TYPES, METHODS} from '../cables';
import {
  RING_BREAKER_RATING_A,
  sizeCable,
  suggestBreakerRating,
} from '../cableSizing';
import {createSizingReport} from '../cableSizingReport';
import {isInInsulation} from '../derating';
import {OHM} from '../figures';
import {calculateCurrent} from '../formulae';
import {MAX_DROP_PERCENT} from '../voltageDrop';
import {DEFAULT_CABLE_INPUTS, getCableErrors} from './cableFields';
import {
  CURRENT_FIELD,
  LENGTH_FIELD,
  POWER_FACTOR_FIELD,
  POWER_FIELD,
  VOLTAGE_FIELD,
  createNumberField,
  parseFields,
} from './numberFields';

/** `zeOhms` is the distributor's typical maximum. */
export const EARTHING_SYSTEMS = {
  tncs: {label: 'TN-C-S', zeOhms: 0.35},
  tns: {label: 'TN-S', zeOhms: 0.8},
  measured: {label: 'Measured'},
};

export const DEFAULT_CABLE_SIZING_INPUTS = {
  ...DEFAULT_CABLE_INPUTS,
  load: '',
  loadUnit: 'kW',
  powerFactor: '1',
  lengthM: '',
  circuitType: 'power',
  curve: 'B',
  breakerRatingA: 32,
  hasNeutral: true,
  earthing: 'tncs',
  zeOhms: '',
  airTemperatureC: '30',
  groundTemperatureC: '20',
  circuitCount: '1',
  arrangement: 'bunched',
  insulationLengthMm: 0,
  has90CTerminals: false,
};

const MAIN_FIELD_NAMES = ['load', 'lengthM'];

const TEMPERATURE_FIELD = createNumberField({min: -40, max: 100, unit: ' °C'});
const ZE_FIELD = createNumberField({min: 0.01, max: 200, unit: ` ${OHM}`});
const CIRCUIT_COUNT_FIELD = createNumberField({
  min: 1,
  max: 99,
  isInteger: true,
});

/** Air and ground keep separate inputs, as their tables assume 30 and 20 °C. */
export const getTemperatureInputName = method =>
  METHODS[method].isBuried ? 'groundTemperatureC' : 'airTemperatureC';

/** Falls back to 'bunched', the lowest factors, where the choice is invalid. */
export const getArrangement = ({method, arrangement}) =>
  METHODS[method].arrangements.includes(arrangement) ? arrangement : 'bunched';

/** Returns the input changes for choosing `circuitType`. */
export const getCircuitTypeChanges = circuitType =>
  circuitType === 'ring'
    ? {circuitType, breakerRatingA: RING_BREAKER_RATING_A}
    : {circuitType};

/** Returns the input changes for choosing `curve`. Only Type B has a 3 A. */
export const getCurveChanges = (curve, {breakerRatingA}) => ({
  curve,
  breakerRatingA: suggestBreakerRating({curve, currentA: breakerRatingA}),
});

/** Summarises the collapsed inputs, naming each one that affects the size. */
export const describeConditions = inputs => {
  const {earthing, circuitCount, powerFactor} = inputs;
  return [
    `${inputs.voltageV} V${inputs.phase === 'three' ? ' three phase' : ''}`,
    inputs.loadUnit === 'kW' &&
      Number(powerFactor) !== 1 &&
      `power factor ${powerFactor}`,
    earthing === 'measured'
      ? `Ze ${inputs.zeOhms} ${OHM}`
      : EARTHING_SYSTEMS[earthing].label,
    `${inputs[getTemperatureInputName(inputs.method)]} °C`,
    Number(circuitCount) === 1 ? 'ungrouped' : `${circuitCount} grouped`,
    isInInsulation(inputs.method, inputs) && 'in insulation',
    CABLE_TYPES[inputs.type].typeAt70C &&
      inputs.has90CTerminals &&
      '90 °C terminals',
  ]
    .filter(Boolean)
    .join(' · ');
};

const getSchemas = ({loadUnit, earthing}) => ({
  load: loadUnit === 'kW' ? POWER_FIELD : CURRENT_FIELD,
  lengthM: LENGTH_FIELD,
  voltageV: VOLTAGE_FIELD,
  temperatureC: TEMPERATURE_FIELD,
  circuitCount: CIRCUIT_COUNT_FIELD,
  ...(loadUnit === 'kW' && {powerFactor: POWER_FACTOR_FIELD}),
  ...(earthing === 'measured' && {zeOhms: ZE_FIELD}),
});

const createCircuit = (inputs, values) => {
  const circuit = {
    ...inputs,
    zeOhms: EARTHING_SYSTEMS[inputs.earthing].zeOhms,
    arrangement: getArrangement(inputs),
    ...values,
  };
  if (inputs.loadUnit === 'A') {
    return {...circuit, currentA: values.load};
  }
  const powerKw = values.load;
  return {
    ...circuit,
    powerKw,
    currentA: calculateCurrent({...circuit, powerKw}),
  };
};

/**
 * Returns the field `errors` and, once the inputs are valid, the `circuit` with
 * either a `refusal` or a `report`. A load above the breaker also gives a
 * `suggestedRatingA`, if one exists. `hasConditionError` means that a collapsed
 * field is blank or invalid.
 */
export const evaluateCableSizingForm = inputs => {
  const schemas = getSchemas(inputs);
  const {values, errors, isComplete} = parseFields(schemas, {
    ...inputs,
    temperatureC: inputs[getTemperatureInputName(inputs.method)],
  });
  const cableErrors = getCableErrors(inputs);
  if (!isComplete || cableErrors.cable) {
    const hasConditionError = Object.keys(schemas).some(
      name => !MAIN_FIELD_NAMES.includes(name) && !(name in values),
    );
    return {errors: {...errors, ...cableErrors}, hasConditionError};
  }
  const circuit = createCircuit(inputs, values);
  const result = sizeCable(circuit);
  if (!result.refusal) {
    return {errors, circuit, report: createSizingReport(circuit, result)};
  }
  const canRaiseBreaker =
    result.refusal.field === 'breaker' && circuit.circuitType !== 'ring';
  return {
    errors,
    circuit,
    refusal: result.refusal,
    suggestedRatingA: canRaiseBreaker ? suggestBreakerRating(circuit) : null,
  };
};

/**
 * Returns the input changes that carry the Voltage drop inputs over. A limit of
 * 3% or less means lighting. The breaker is the smallest Type B for the load.
 */
export const convertVoltageDropInputs = (inputs, run) => {
  const {phase, voltageV, type, method, lengthM, currentA} = inputs;
  const isLighting =
    Boolean(run) && run.maxDropPercent <= MAX_DROP_PERCENT.lighting;
  const breakerRatingA =
    run && suggestBreakerRating({curve: 'B', currentA: run.currentA});
  return {
    phase,
    voltageV,
    type,
    method,
    lengthM,
    load: currentA,
    loadUnit: 'A',
    circuitType: isLighting ? 'lighting' : 'power',
    ...(breakerRatingA && {curve: 'B', breakerRatingA}),
  };
};
