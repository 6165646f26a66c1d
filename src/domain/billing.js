import dayjs from 'dayjs';
import {formatDate} from '~utils/dates';
import {compareAmounts, sumAmounts} from './money';

const TRANSACTION_LABELS = {
  invoice: 'Invoice',
  credit: 'Credit note',
  payment: 'Payment',
};

const formatMonth = date => dayjs(date).format('MMMM YYYY');

export const isCreditNote = invoice => invoice.type === 'credit_note';

export const describeInvoiceType = invoice =>
  isCreditNote(invoice) ? 'Credit note' : 'Invoice';

/** Returns list rows for date-ordered `invoices`, with the bounds of each month. */
export const groupInvoicesByMonth = invoices => {
  const months = invoices.map(({date}) => formatMonth(date));
  return invoices.map((invoice, index) => ({
    invoice,
    month: months[index],
    isFirst: months[index] !== months[index - 1],
    isLast: months[index] !== months[index + 1],
  }));
};

/** Returns "December 2026" for a calendar month, or else the two dates. */
export const describePeriod = ({periodStart, periodEnd}) => {
  const end = dayjs(periodEnd);
  const isCalendarMonth =
    end.startOf('month').isSame(periodStart, 'day') &&
    end.date() === end.daysInMonth();
  return isCalendarMonth
    ? formatMonth(end)
    : `${formatDate(periodStart)} to ${formatDate(end)}`;
};

/** A payment that raises the balance is a refund, or one that the bank returned. */
export const describeTransaction = ({type, amount}) =>
  type === 'payment' && compareAmounts(amount, 0) > 0
    ? 'Refund or returned payment'
    : (TRANSACTION_LABELS[type] ?? 'Adjustment');

/** Returns `{label, amount}` from the opening balance to the closing one. */
export const summarizeStatement = ({opening, closing, transactions}) => {
  const sumType = type =>
    sumAmounts(
      transactions
        .filter(transaction => transaction.type === type)
        .map(({amount}) => amount),
    );
  return [
    {label: 'Opening balance', amount: opening},
    {label: 'Invoices', amount: sumType('invoice')},
    {label: 'Credit notes', amount: sumType('credit')},
    {label: 'Payments', amount: sumType('payment')},
    {label: 'Closing balance', amount: closing},
  ];
};
