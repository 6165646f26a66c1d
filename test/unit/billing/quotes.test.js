import {describeExpiry} from '~domain/quotes';

describe('describeExpiry', () => {
  const quote = {status: 'open', expiresAt: '2027-01-20T23:59:59'};

  it.each([
    ['2027-01-12T09:00', 'Valid until 20 Jan 2027', false],
    ['2027-01-13T09:00', 'Expires in 7 days', true],
    ['2027-01-19T23:30', 'Expires tomorrow', true],
    ['2027-01-20T00:10', 'Expires today', true],
  ])('describes an open quote at %s as "%s"', (now, label, isUrgent) => {
    expect(describeExpiry(quote, now)).toEqual({label, isUrgent});
  });

  it("does not call a quote expired on the phone's clock alone", () => {
    const {label} = describeExpiry(quote, '2027-03-01');

    expect(label).toBe('Valid until 20 Jan 2027');
  });
});
