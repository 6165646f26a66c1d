import {CABLE_TYPES, getCableSpecs} from './cables';
import {derateCable, findDeratingRefusal} from './derating';
import {checkEarthLoop, getBreakerRatings, getMaxZs} from './earthLoop';
import {OHM, formatCurrent, formatDecimal} from './figures';
import {combineVerdicts, getVerdict, isAtMost} from './limits';
import {MAX_DROP_PERCENT, calculateVoltageDrop} from './voltageDrop';

/**
 * @typedef {import('./cables').CableSelection &
 *   import('./derating').Conditions & {
 *   circuitType: 'power' | 'lighting' | 'ring',
 *   voltageV: number, currentA: number, lengthM: number,
 *   curve: 'B' | 'C' | 'D', breakerRatingA: number,
 *   zeOhms: number, has90CTerminals: boolean,
 * }} Circuit
 */

/**
 * `lengthDivisor` gives the radial length with the same drop and r1 + r2: the
 * midpoint of a ring is fed by two half-length legs in parallel.
 */
export const CIRCUIT_TYPES = {
  power: {
    label: 'Power radial',
    minSizeMm2: 1.5,
    maxDropPercent: MAX_DROP_PERCENT.power,
    lengthDivisor: 1,
  },
  lighting: {
    label: 'Lighting',
    minSizeMm2: 1,
    maxDropPercent: MAX_DROP_PERCENT.lighting,
    lengthDivisor: 1,
  },
  ring: {
    label: 'Ring final',
    minSizeMm2: 2.5,
    maxDropPercent: MAX_DROP_PERCENT.power,
    lengthDivisor: 4,
  },
};

// Regulation 433.1.204.
export const RING_BREAKER_RATING_A = 32;
const RING_MIN_CABLE_RATING_A = 20;

/** Returns the selection whose tables apply, allowing for the terminals. */
export const getRatedSelection = ({type, method, phase, has90CTerminals}) => ({
  type: has90CTerminals ? type : (CABLE_TYPES[type].typeAt70C ?? type),
  method,
  phase,
});

/** Returns the smallest breaker that carries the load, or null. */
export const suggestBreakerRating = ({curve, currentA}) =>
  getBreakerRatings(curve).find(ratingA => isAtMost(currentA, ratingA)) ?? null;

/** Returns `{field, message}` if no cable size can be given, or null. */
const findRefusal = circuit => {
  const {curve, breakerRatingA, currentA, zeOhms} = circuit;
  const selection = getRatedSelection(circuit);
  if (getCableSpecs(selection).length === 0) {
    return {field: 'cable', message: 'This cable and method are not tabulated'};
  }
  if (
    circuit.circuitType === 'ring' &&
    (circuit.phase !== 'single' || breakerRatingA !== RING_BREAKER_RATING_A)
  ) {
    return {
      field: 'circuitType',
      message: `A ring final is single phase, on a ${RING_BREAKER_RATING_A} A breaker`,
    };
  }
  if (!isAtMost(currentA, breakerRatingA)) {
    return {
      field: 'breaker',
      message: `The ${formatCurrent(currentA, breakerRatingA)} A load is more than the ${breakerRatingA} A breaker`,
    };
  }
  const maxZsOhms = getMaxZs(circuit);
  if (maxZsOhms !== null && isAtMost(maxZsOhms, zeOhms)) {
    return {
      field: 'zeOhms',
      message: `Ze of ${formatDecimal(zeOhms)} ${OHM} uses up the ${maxZsOhms} ${OHM} Zs limit of a ${curve}${breakerRatingA}, whatever the cable. Measure Ze or change the breaker`,
    };
  }
  return findDeratingRefusal(selection, circuit);
};

/**
 * Runs every check on one size.
 * @param {Circuit} circuit
 * @param {import('./cables').CableSpec} spec From the rated selection's table.
 */
export const checkSize = (circuit, spec) => {
  const {minSizeMm2, maxDropPercent, lengthDivisor} =
    CIRCUIT_TYPES[circuit.circuitType];
  const selection = getRatedSelection(circuit);
  const lengthM = circuit.lengthM / lengthDivisor;
  const derating = derateCable(selection, spec, circuit);
  const requiredRatingA =
    circuit.circuitType === 'ring'
      ? RING_MIN_CABLE_RATING_A
      : circuit.breakerRatingA;
  const checks = {
    capacity: {
      ...derating,
      requiredRatingA,
      verdict: getVerdict(isAtMost(requiredRatingA, derating.deratedRatingA)),
    },
    drop: {
      ...calculateVoltageDrop(spec.mVAm, {...circuit, lengthM, maxDropPercent}),
      maxDropPercent,
    },
    zs: checkEarthLoop({
      type: selection.type,
      sizeMm2: spec.sizeMm2,
      lengthM,
      zeOhms: circuit.zeOhms,
      maxZsOhms: getMaxZs(circuit),
    }),
    minimumSize: {minSizeMm2, verdict: getVerdict(spec.sizeMm2 >= minSizeMm2)},
  };
  const verdict = combineVerdicts(
    Object.values(checks).map(check => check.verdict),
  );
  return {...spec, checks, verdict};
};

const findFailedCheckId = ({checks}) =>
  Object.keys(checks).find(checkId => checks[checkId].verdict === 'fail');

/**
 * Returns `{refusal}` or `{size, decidingCheckId, smallerSize}`. `size` is the
 * smallest that fails no check; if there is none, it is the largest, with the
 * verdict 'fail'. `smallerSize` is null at the start of the table.
 * @param {Circuit} circuit
 */
export const sizeCable = circuit => {
  const refusal = findRefusal(circuit);
  if (refusal) {
    return {refusal};
  }
  const sizes = getCableSpecs(getRatedSelection(circuit)).map(spec =>
    checkSize(circuit, spec),
  );
  const index = sizes.findIndex(size => size.verdict !== 'fail');
  if (index === -1) {
    const size = sizes[sizes.length - 1];
    return {size, decidingCheckId: findFailedCheckId(size), smallerSize: null};
  }
  const smallerSize = sizes[index - 1] ?? null;
  return {
    size: sizes[index],
    decidingCheckId: smallerSize
      ? findFailedCheckId(smallerSize)
      : 'minimumSize',
    smallerSize,
  };
};
