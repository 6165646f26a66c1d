import dayjs from 'dayjs';
import {formatDate} from '~utils/dates';

const EXPIRY_WARNING_DAY_COUNT = 7;

const STATUSES = {
  open: {label: 'Open', tone: 'info'},
  accepted: {label: 'Accepted', tone: 'success'},
  declined: {label: 'Declined', tone: 'neutral'},
  expired: {label: 'Expired', tone: 'error'},
};

export const QUOTE_STATUSES = Object.keys(STATUSES);

/** Returns a Badge's `label` and `tone`, also for a status that is new to the app. */
export const describeQuoteStatus = status =>
  STATUSES[status] ?? {label: 'Closed', tone: 'neutral'};

export const getQuoteTitle = quote =>
  quote.title || `Quotation ${quote.number}`;

/**
 * Returns the `label` of a quote's date, and whether it `isUrgent`. The phone's
 * clock only affects the label: the status is the server's.
 */
export const describeExpiry = (quote, now = Date.now()) => {
  const date = formatDate(quote.expiresAt);
  if (quote.status === 'expired') {
    return {label: `Expired ${date}`, isUrgent: false};
  }
  if (quote.status !== 'open') {
    return {label: `Quoted ${formatDate(quote.createdAt)}`, isUrgent: false};
  }
  const dayCount = dayjs(quote.expiresAt)
    .startOf('day')
    .diff(dayjs(now).startOf('day'), 'day');
  if (dayCount < 0 || dayCount > EXPIRY_WARNING_DAY_COUNT) {
    return {label: `Valid until ${date}`, isUrgent: false};
  }
  const day = ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
  return {label: `Expires ${day}`, isUrgent: true};
};
