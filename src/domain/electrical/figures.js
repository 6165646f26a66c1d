import Big from 'big.js';
import {isAtMost} from './limits';

/** U+2126, because Poppins has no Greek capital omega. */
export const OHM = '\u2126';

// A double holds 15 significant digits; the rest is binary rounding error.
const EXACT_DIGITS = 15;

const toDecimal = value => Big(value.toPrecision(EXACT_DIGITS));

/** Rounds half up to exactly `decimalPlaces`. */
export const formatFixed = (value, decimalPlaces) =>
  toDecimal(value).toFixed(decimalPlaces);

/** Rounds to at most `decimalPlaces`, without trailing zeros. */
export const formatDecimal = (value, decimalPlaces = EXACT_DIGITS) =>
  toDecimal(value).round(decimalPlaces).toFixed();

/** Rounds to 4 significant digits, keeping every digit of the whole part. */
export const formatSignificant = value =>
  value >= 1000 ? formatFixed(value, 0) : toDecimal(value).prec(4).toFixed();

/** Formats `value` with enough decimals to read on its true side of `maximum`. */
export const formatAgainstMaximum = (value, maximum, minDecimalPlaces) => {
  const isPassing = isAtMost(value, maximum);
  for (
    let decimalPlaces = minDecimalPlaces;
    decimalPlaces < EXACT_DIGITS;
    decimalPlaces += 1
  ) {
    const text = formatFixed(value, decimalPlaces);
    if (isAtMost(Number(text), maximum) === isPassing) {
      return text;
    }
  }
  return formatDecimal(value);
};

/** Formats a current, without trailing zeros, on its true side of `maximumA`. */
export const formatCurrent = (currentA, maximumA) =>
  formatDecimal(Number(formatAgainstMaximum(currentA, maximumA, 1)));

/** Formats a rating, rounded down so that it is never overstated. */
export const formatRating = ratingA =>
  toDecimal(ratingA).round(1, Big.roundDown).toFixed();

export const formatSize = sizeMm2 => `${sizeMm2} mm²`;
