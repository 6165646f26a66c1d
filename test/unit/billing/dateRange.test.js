import {
  getPresetRange,
  parseUkDate,
  validateDateRange,
} from '~domain/dateRange';

describe('parseUkDate', () => {
  it.each([
    '03/02/2027',
    '3/2/27',
    ' 03-02-2027 ',
    '3.2.2027',
    '3 feb 2027',
    '3rd February, 2027',
    '03-FEB-27',
    '03022027',
    '030227',
    '2027-02-03',
  ])('reads "%s" as 3 February', text => {
    expect(parseUkDate(text).format('YYYY-MM-DD')).toBe('2027-02-03');
  });

  it.each(['', '31/02/2027', '12/25/2026', '3/2', '3/2/202', '3 foo 2027'])(
    'refuses "%s"',
    text => {
      expect(parseUkDate(text)).toBeNull();
    },
  );
});

describe('getPresetRange', () => {
  it.each([
    ['This month', '2028-02-10', '01/02/2028', '29/02/2028'],
    ['Last month', '2027-03-31', '01/02/2027', '28/02/2027'],
    ['Last month', '2027-01-01', '01/12/2026', '31/12/2026'],
    ['Last quarter', '2027-03-31', '01/10/2026', '31/12/2026'],
    ['Last quarter', '2027-04-01', '01/01/2027', '31/03/2027'],
    ['Last 12 months', '2027-01-10', '11/01/2026', '10/01/2027'],
    ['Last 12 months', '2028-02-29', '01/03/2027', '29/02/2028'],
  ])('gives %s on %s as %s to %s', (name, today, from, to) => {
    expect(getPresetRange(name, today)).toEqual({from, to});
  });
});

describe('validateDateRange', () => {
  it('accepts exactly 12 months', () => {
    expect(validateDateRange({from: '1/1/26', to: '31/12/26'})).toEqual({
      values: {from: '2026-01-01', to: '2026-12-31'},
    });
  });

  it('accepts a single day', () => {
    const {errors} = validateDateRange({from: '1/1/26', to: '1/1/26'});

    expect(errors).toBeUndefined();
  });

  it.each([
    ['1/1/26', '1/1/27', {to: 'Choose 12 months or less'}],
    ['2/1/26', '1/1/26', {to: 'Enter a date on or after the start date'}],
    ['', '1/1/26', {from: 'Enter a date, like 31/01/2027'}],
  ])('refuses "%s" to "%s"', (from, to, errors) => {
    expect(validateDateRange({from, to})).toEqual({errors});
  });
});
