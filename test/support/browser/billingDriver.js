import dayjs from 'dayjs';
import {randomUUID} from 'node:crypto';
import {API_URL} from './apiDriver';

/** Imports `rows`, objects with the same keys, as the back office would. */
export const importRows = async (kind, rows) => {
  const records = [Object.keys(rows[0]), ...rows.map(Object.values)];
  const response = await fetch(`${API_URL}/dev/imports/${kind}`, {
    method: 'POST',
    body: records.map(cells => `"${cells.join('","')}"`).join('\n'),
  });
  if (!response.ok) {
    throw new Error(`Import of ${kind} returned ${response.status}`);
  }
};

/** Numbers are unique across accounts. */
const createNumber = prefix =>
  `${prefix}-${randomUUID().slice(0, 6).toUpperCase()}`;

const formatDayOffset = dayCount =>
  dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

/** Imports a quote of one line, 3 drums at £61.20, and returns its number. */
export const importQuote = async (
  account,
  {validDayCount = 14, ...columns} = {},
) => {
  const row = {
    number: createNumber('Q'),
    account_number: account.accountNumber,
    date: formatDayOffset(-30),
    valid_until: formatDayOffset(validDayCount),
    title: 'Loft conversion',
    product_code: 'TE25-100',
    qty: 3,
    unit_price: '61.20',
    ...columns,
  };
  await importRows('quotes', [row]);
  return row.number;
};

/** Imports an invoice without lines, and returns its number. */
export const importInvoice = async (account, columns) => {
  const row = {
    number: createNumber('INV'),
    account_number: account.accountNumber,
    due_date: '31/12/2026',
    order_number: '',
    net: '100',
    vat: '20',
    ...columns,
  };
  await importRows('invoices', [row]);
  return row.number;
};

/** Launches the app and opens the Account tab's row `rowName`. */
export const openAccountRow = async (app, session, rowName, device) => {
  await app.launch({
    session,
    device: {locationPermission: 'granted', ...device},
  });
  await app.openTab('Account');
  await app.tap(new RegExp(`^${rowName}`));
};
