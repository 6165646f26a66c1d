import {CABLE_TYPES, findCableSpec, getCableSpecs} from './cables';
import {getVerdict, isAtMost, roundDown} from './limits';

/**
 * @typedef {object} Run
 * @property {number} voltageV Line to line for three phase.
 * @property {number} currentA
 * @property {number} lengthM One way: mV/A/m includes the return conductor.
 * @property {number} maxDropPercent
 */

export const MAX_DROP_PERCENT = {lighting: 3, power: 5};

export const NO_SIZE_MESSAGE = 'No size in table meets this run';

/** @param {Run} run */
export const calculateVoltageDrop = (mVAm, run) => {
  const dropV = (mVAm * run.currentA * run.lengthM) / 1000;
  const dropPercent = (dropV / run.voltageV) * 100;
  const maxLengthM = (run.lengthM * run.maxDropPercent) / dropPercent;
  return {
    dropV,
    dropPercent,
    // Rounded down to 0.1 m, so that the displayed length itself passes.
    maxLengthM: roundDown(maxLengthM * 10) / 10,
    verdict: getVerdict(isAtMost(dropPercent, run.maxDropPercent)),
  };
};

/** Checks the drop and, separately, the tabulated rating of one size. */
export const checkRun = (spec, run) => ({
  ...calculateVoltageDrop(spec.mVAm, run),
  isOverloaded: !isAtMost(run.currentA, spec.ratingA),
});

/** Returns the smallest size that passes and carries the current, or null. */
export const suggestSize = (selection, run) =>
  getCableSpecs(selection).find(spec => {
    const {verdict, isOverloaded} = checkRun(spec, run);
    return verdict === 'pass' && !isOverloaded;
  }) ?? null;

/**
 * Returns the 70 °C rating of a 90 °C cable if `currentA` exceeds it, which
 * ordinary terminals do not allow. Otherwise returns null.
 */
export const findExceededTerminalRating = (selection, sizeMm2, currentA) => {
  const {typeAt70C} = CABLE_TYPES[selection.type];
  if (!typeAt70C) {
    return null;
  }
  const {ratingA} = findCableSpec({...selection, type: typeAt70C}, sizeMm2);
  return isAtMost(currentA, ratingA) ? null : ratingA;
};
