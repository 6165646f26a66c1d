import dayjs from 'dayjs';

/** Formats a date: "4 Jan 2027". */
export const formatDate = date => dayjs(date).format('D MMM YYYY');

/** Formats a date as the API does: "2027-01-04". */
export const formatIsoDate = date => dayjs(date).format('YYYY-MM-DD');

/** Formats a timestamp: "Today 07:42", "Yesterday 16:05", "4 Jan 09:30". */
export const formatDateTime = (timestamp, now = Date.now()) => {
  const time = dayjs(timestamp);
  if (time.isSame(now, 'day')) {
    return time.format('[Today] HH:mm');
  }
  if (time.isSame(dayjs(now).subtract(1, 'day'), 'day')) {
    return time.format('[Yesterday] HH:mm');
  }
  return time.format(
    time.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm',
  );
};

/** Formats the age of cached data: "as of 08:12", "as of 4 Jan 09:30". */
export const formatAsOf = (timestamp, now = Date.now()) => {
  const time = dayjs(timestamp);
  return `as of ${time.format(time.isSame(now, 'day') ? 'HH:mm' : 'D MMM HH:mm')}`;
};
