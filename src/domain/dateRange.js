import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import {formatIsoDate} from '~utils/dates';

dayjs.extend(customParseFormat);

const UK_DATE_FORMAT = 'DD/MM/YYYY';
const MAX_MONTH_COUNT = 12;
const MIN_YEAR = 1990;
// These apply once separators are spaces and leading zeros are gone.
const TYPED_FORMATS = [
  'D M YYYY',
  'D M YY',
  'D MMM YYYY',
  'D MMM YY',
  'YYYY M D',
  'DDMMYYYY',
  'DDMMYY',
];

const getMonthRange = (firstDay, monthCount) => [
  firstDay,
  firstDay.add(monthCount, 'month').subtract(1, 'day'),
];

/** Each preset maps today to its first and last day. */
const PRESETS = {
  'This month': today => getMonthRange(today.startOf('month'), 1),
  'Last month': today =>
    getMonthRange(today.startOf('month').subtract(1, 'month'), 1),
  'Last quarter': today =>
    getMonthRange(
      today.startOf('month').subtract((today.month() % 3) + 3, 'month'),
      3,
    ),
  'Last 12 months': today => [
    today.subtract(MAX_MONTH_COUNT, 'month').add(1, 'day'),
    today,
  ],
};

export const PRESET_NAMES = Object.keys(PRESETS);

/** Returns the preset's `{from, to}` as a user would type them. */
export const getPresetRange = (presetName, now = Date.now()) => {
  const [from, to] = PRESETS[presetName](dayjs(now));
  return {from: from.format(UK_DATE_FORMAT), to: to.format(UK_DATE_FORMAT)};
};

/** Reads "3/1/27", "03.01.2027" or "3rd January 2027". Returns a dayjs or null. */
export const parseUkDate = text => {
  const normalizedText = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/[\s/.,\u2010-\u2015-]+/g, ' ')
    .replace(/\b0(\d)\b/g, '$1')
    .replace(
      /([a-z])([a-z]{2})[a-z]*/,
      (_word, initial, rest) => initial.toUpperCase() + rest,
    )
    .trim();
  const date = dayjs(normalizedText, TYPED_FORMATS, true);
  return date.isValid() && date.year() >= MIN_YEAR ? date : null;
};

/** Returns `errors` by field name, or else ISO `values`. Both ends count. */
export const validateDateRange = range => {
  const from = parseUkDate(range.from);
  const to = parseUkDate(range.to);
  if (!from || !to) {
    const message = 'Enter a date, like 31/01/2027';
    return {errors: {...(!from && {from: message}), ...(!to && {to: message})}};
  }
  if (to.isBefore(from)) {
    return {errors: {to: 'Enter a date on or after the start date'}};
  }
  if (!from.isAfter(to.subtract(MAX_MONTH_COUNT, 'month'))) {
    return {errors: {to: 'Choose 12 months or less'}};
  }
  return {
    values: {from: formatIsoDate(from), to: formatIsoDate(to)},
  };
};
