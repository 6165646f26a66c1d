// Far above binary rounding error (1e-16) and far below any physical meaning.
const RELATIVE_TOLERANCE = 1e-12;

/**
 * Returns whether `value` <= `limit` in decimal arithmetic. A plain comparison
 * fails results that are exactly on the limit, as in 0.1 + 0.2 <= 0.3.
 */
export const isAtMost = (value, limit) =>
  value <= limit * (1 + RELATIVE_TOLERANCE);

/** Rounds down, except that a whole number with rounding error is kept. */
export const roundDown = value => Math.floor(value * (1 + RELATIVE_TOLERANCE));

/** @typedef {'pass' | 'fail' | 'unchecked'} Verdict */

/** @returns {Verdict} */
export const getVerdict = isPassing => (isPassing ? 'pass' : 'fail');

/** Returns the worst of `verdicts`: 'pass' only if every one is 'pass'. */
export const combineVerdicts = verdicts =>
  ['fail', 'unchecked'].find(verdict => verdicts.includes(verdict)) ?? 'pass';
