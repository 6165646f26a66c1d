import dayjs from 'dayjs';
import {formatIsoDate} from '~utils/dates';

const CLOSING_SOON_MINUTES = 30;
const DAYS_PER_WEEK = 7;
const MONDAY_FIRST_DAYS = [1, 2, 3, 4, 5, 6, 0];

// Times are "HH:mm" in the device's time zone, so they compare as strings.

const getWeeklyPeriods = (store, day) =>
  store.hours
    .filter(period => period.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));

const getExceptionPeriods = exception => (exception.open ? [exception] : []);

const findException = (store, date) => {
  const dateText = formatIsoDate(date);
  return store.hoursExceptions.find(exception => exception.date === dateText);
};

/** Returns the `{open, close}` periods of `date`, and an exception's reason. */
const getSchedule = (store, date) => {
  const exception = findException(store, date);
  return exception
    ? {periods: getExceptionPeriods(exception), reason: exception.reason}
    : {periods: getWeeklyPeriods(store, date.day()), reason: ''};
};

const formatPeriods = periods =>
  periods.map(({open, close}) => `${open}–${close}`).join(', ') || 'Closed';

const formatDay = (date, dayOffset) =>
  ['today', 'tomorrow'][dayOffset] ??
  date.format(dayOffset < DAYS_PER_WEEK ? 'dddd' : 'ddd D MMM');

/** Returns the next opening after `now` as "Monday 07:30", or null. */
const formatNextOpening = (store, now) => {
  // Each exception can postpone the opening by at most a week.
  const maxDayOffset = DAYS_PER_WEEK * (store.hoursExceptions.length + 1);
  for (let dayOffset = 0; dayOffset <= maxDayOffset; dayOffset += 1) {
    const date = now.add(dayOffset, 'day');
    const period = getSchedule(store, date).periods.find(
      ({open}) => dayOffset > 0 || open > now.format('HH:mm'),
    );
    if (period) {
      return `${formatDay(date, dayOffset)} ${period.open}`;
    }
  }
  return null;
};

const joinParts = parts => parts.filter(Boolean).join(' · ');

/**
 * Returns the status of `store` at `timestamp`: a badge's `label` and `tone`,
 * the `detail` that goes beside it, and a `summary` such as "open until 17:00".
 */
export const getOpeningStatus = (store, timestamp) => {
  const now = dayjs(timestamp);
  const time = now.format('HH:mm');
  const {periods, reason} = getSchedule(store, now);
  const todayText = periods.length > 0 && `Today ${formatPeriods(periods)}`;
  const period = periods.find(({open, close}) => open <= time && time < close);

  if (period) {
    const closesAt = dayjs(`${formatIsoDate(now)}T${period.close}`);
    const isClosingSoon =
      closesAt.diff(now, 'minute', true) <= CLOSING_SOON_MINUTES;
    return {
      label: isClosingSoon ? 'Closes soon' : 'Open',
      tone: isClosingSoon ? 'warning' : 'success',
      detail: joinParts([reason, todayText]),
      summary: `open until ${period.close}`,
    };
  }

  const nextOpening = formatNextOpening(store, now);
  const isOpenLaterToday = periods.some(({open}) => open > time);
  return {
    label: 'Closed',
    tone: 'error',
    detail: joinParts([
      reason,
      todayText,
      nextOpening && !isOpenLaterToday && `Opens ${nextOpening}`,
    ]),
    summary: nextOpening ? `closed, opens ${nextOpening}` : 'closed',
  };
};

/**
 * Returns the usual `{dayName, hours, isToday}` from Monday to Sunday. No day is
 * `isToday` while an exception replaces today's hours.
 */
export const listWeeklyHours = (store, timestamp) => {
  const now = dayjs(timestamp);
  const hasException = Boolean(findException(store, now));
  return MONDAY_FIRST_DAYS.map(day => ({
    dayName: now.day(day).format('dddd'),
    hours: formatPeriods(getWeeklyPeriods(store, day)),
    isToday: day === now.day() && !hasException,
  }));
};

/** Returns the `{dayName, hours, reason}` of each exception from today on. */
export const listUpcomingExceptions = (store, timestamp) => {
  const today = formatIsoDate(timestamp);
  return store.hoursExceptions
    .filter(({date}) => date >= today)
    .map(exception => ({
      dayName: dayjs(exception.date).format('ddd D MMM YYYY'),
      hours: formatPeriods(getExceptionPeriods(exception)),
      reason: exception.reason,
    }));
};
