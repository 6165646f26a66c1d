import {CABLE_TYPES, METHODS, findCableSpec, getMethods} from './cables';
import {
  AIR_TEMPERATURE_FACTORS,
  BURIED_FACTOR,
  FULL_INSULATION_FACTOR,
  GROUND_TEMPERATURE_FACTORS,
  GROUPING_FACTORS,
  INSULATION_FACTORS,
  INSULATION_TABLE_MAX_SIZE_MM2,
} from './tables/correctionFactors';

/**
 * @typedef {object} Conditions
 * @property {number} temperatureC Of the ground if buried, else of the air.
 * @property {number} circuitCount Including this circuit.
 * @property {string} arrangement A key of ARRANGEMENTS.
 * @property {number} insulationLengthMm Length surrounded by insulation.
 */

export const ARRANGEMENTS = {
  bunched: 'Bunched or enclosed',
  wall: 'One layer on a wall or floor',
  tray: 'One layer on perforated tray',
  ladder: 'One layer on ladder or cleats',
};

const FULL_INSULATION_LENGTH_MM = 500;

export const INSULATION_LENGTHS_MM = [
  ...INSULATION_FACTORS.map(([lengthMm]) => lengthMm),
  FULL_INSULATION_LENGTH_MM,
];

export const describeInsulationLength = lengthMm => {
  if (lengthMm === 0) {
    return 'Nowhere';
  }
  return lengthMm < FULL_INSULATION_LENGTH_MM
    ? `For up to ${lengthMm} mm`
    : 'For more than 400 mm';
};

/** Between rows, the next row up has the lower and therefore safe factor. */
const findFactor = (rows, value) =>
  rows.find(([upperBound]) => value <= upperBound)?.[1];

const getLastBound = rows => rows[rows.length - 1][0];

const getTemperatureRows = ({type, method}) =>
  (METHODS[method].isBuried
    ? GROUND_TEMPERATURE_FACTORS
    : AIR_TEMPERATURE_FACTORS)[CABLE_TYPES[type].conductorTemperatureC];

export const isInInsulation = (method, {insulationLengthMm}) =>
  insulationLengthMm > 0 && !METHODS[method].includesInsulation;

const findGroupingRefusal = (method, {circuitCount, arrangement}) => {
  if (circuitCount === 1) {
    return null;
  }
  if (METHODS[method].isBuried) {
    return 'There are no grouping figures here for buried cables';
  }
  if (!METHODS[method].arrangements.includes(arrangement)) {
    return 'That grouping is not tabulated for this method';
  }
  const maxCount = getLastBound(GROUPING_FACTORS[arrangement]);
  return circuitCount > maxCount
    ? `The grouping table stops at ${maxCount} circuits`
    : null;
};

/**
 * Returns `{field, message}` for a condition beyond the tables, or null.
 * @param {import('./cables').CableSelection} selection
 * @param {Conditions} conditions
 */
export const findDeratingRefusal = (selection, conditions) => {
  const {type, method, phase} = selection;
  const maxTemperatureC = getLastBound(getTemperatureRows(selection));
  if (conditions.temperatureC > maxTemperatureC) {
    return {
      field: 'temperatureC',
      message: `This cable has no rating above ${maxTemperatureC} °C`,
    };
  }
  const groupingMessage = findGroupingRefusal(method, conditions);
  if (groupingMessage) {
    return {field: 'circuitCount', message: groupingMessage};
  }
  if (
    isInInsulation(method, conditions) &&
    !getMethods(type, phase).includes('C')
  ) {
    return {
      field: 'insulationLengthMm',
      message: 'This cable has no rating in thermal insulation',
    };
  }
  return null;
};

const getInsulationFactor = (sizeMm2, lengthMm) =>
  sizeMm2 > INSULATION_TABLE_MAX_SIZE_MM2
    ? FULL_INSULATION_FACTOR
    : (findFactor(INSULATION_FACTORS, lengthMm) ?? FULL_INSULATION_FACTOR);

/**
 * Returns the rating of `spec` in `conditions`, with the factors applied.
 * `findDeratingRefusal` must have returned null for the same arguments.
 */
export const derateCable = (selection, spec, conditions) => {
  const {temperatureC, circuitCount, arrangement} = conditions;
  let baseRatingA = spec.ratingA;
  const factors = {
    temperature: findFactor(getTemperatureRows(selection), temperatureC),
  };
  if (circuitCount > 1) {
    factors.grouping = findFactor(GROUPING_FACTORS[arrangement], circuitCount);
  }
  if (isInInsulation(selection.method, conditions)) {
    // The factor is defined on the method C rating, so a higher one is capped.
    const clippedSpec = findCableSpec(
      {...selection, method: 'C'},
      spec.sizeMm2,
    );
    baseRatingA = Math.min(baseRatingA, clippedSpec.ratingA);
    factors.insulation = getInsulationFactor(
      spec.sizeMm2,
      conditions.insulationLengthMm,
    );
  }
  if (METHODS[selection.method].isBuried) {
    factors.buried = BURIED_FACTOR;
  }
  const deratedRatingA = Object.values(factors).reduce(
    (ratingA, factor) => ratingA * factor,
    baseRatingA,
  );
  return {baseRatingA, factors, deratedRatingA};
};
