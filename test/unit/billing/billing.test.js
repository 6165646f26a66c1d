import {
  describePeriod,
  groupInvoicesByMonth,
  summarizeStatement,
} from '~domain/billing';

describe('describePeriod', () => {
  it.each([
    ['2026-12-01', '2026-12-31', 'December 2026'],
    ['2026-12-01', '2026-12-30', '1 Dec 2026 to 30 Dec 2026'],
    ['2026-11-01', '2026-12-31', '1 Nov 2026 to 31 Dec 2026'],
  ])('words %s to %s as "%s"', (periodStart, periodEnd, expected) => {
    expect(describePeriod({periodStart, periodEnd})).toBe(expected);
  });
});

it('sums each type of transaction between the balances', () => {
  const summary = summarizeStatement({
    opening: '500.00',
    closing: '0.30',
    transactions: [
      {type: 'invoice', amount: '0.10'},
      {type: 'payment', amount: '-500.00'},
      {type: 'invoice', amount: '0.20'},
    ],
  });

  expect(summary.map(({amount}) => amount)).toEqual([
    '500.00',
    '0.30',
    '0.00',
    '-500.00',
    '0.30',
  ]);
});

it('starts a new group of invoices with each month', () => {
  const dates = ['2027-01-04', '2027-01-02', '2026-01-30'];

  const rows = groupInvoicesByMonth(dates.map(date => ({date})));

  expect(rows).toMatchObject([
    {month: 'January 2027', isFirst: true, isLast: false},
    {isFirst: false, isLast: true},
    {month: 'January 2026', isFirst: true, isLast: true},
  ]);
});
