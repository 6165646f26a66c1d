import {
  describePeriod,
  groupInvoicesByMonth,
  summarizeStatement,
} from '~domain/billing';
import {describeExpiry} from '~domain/quotes';

describe('describeExpiry', () => {
  const quote = {status: 'open', expiresAt: '2027-01-20T23:59:59'};

  it.each([
    ['2027-01-12T09:00', 'Valid until 20 Jan 2027', false],
    ['2027-01-13T09:00', 'Expires in 7 days', true],
    ['2027-01-19T23:30', 'Expires tomorrow', true],
    ['2027-01-20T00:10', 'Expires today', true],
  ])('words an open quote at %s as "%s"', (now, label, isUrgent) => {
    expect(describeExpiry(quote, now)).toEqual({label, isUrgent});
  });

  it("does not call a quote expired on the phone's clock alone", () => {
    const {label} = describeExpiry(quote, '2027-03-01');

    expect(label).toBe('Valid until 20 Jan 2027');
  });
});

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
