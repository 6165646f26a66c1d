import {formatAgainstMaximum, formatRating} from '~domain/electrical/figures';
import {
  CURRENT_FIELD,
  parseFields,
} from '~domain/electrical/forms/numberFields';

const parseCurrent = text =>
  parseFields({currentA: CURRENT_FIELD}, {currentA: text});

describe('number fields', () => {
  it.each([
    ['12,5', 12.5],
    [' 32 ', 32],
    ['.5', 0.5],
    [',5', 0.5],
    ['32.', 32],
    ['0,125', 0.125],
    ['1.500', 1.5],
    ['0.1', 0.1],
    ['2000', 2000],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseCurrent(text).values.currentA).toBe(expected);
  });

  it.each(['1,500', '1,500.5', '12,500'])('refuses "%s" as ambiguous', text => {
    expect(parseCurrent(text).errors.currentA).toMatch(
      /Thousands or a decimal/,
    );
  });

  it.each(['abc', '1e3', '0x10', '1.2.3', '3 2', 'Infinity'])(
    'refuses "%s" as not a number',
    text => {
      expect(parseCurrent(text).errors.currentA).toMatch(/^Enter a number/);
    },
  );

  it.each(['0', '0.09', '2000.1', '-5', '9'.repeat(400)])(
    'names the limits for out-of-range input %#',
    text => {
      expect(parseCurrent(text).errors.currentA).toBe('Enter 0.1 to 2000 A');
    },
  );

  it.each(['', '  ', '.'])('treats "%s" as incomplete, not wrong', text => {
    expect(parseCurrent(text)).toEqual({
      values: {},
      errors: {},
      isComplete: false,
    });
  });
});

describe('figures', () => {
  it.each([
    ['a clear pass', 2.539, 5, '2.54'],
    ['a narrow fail', 5.0004, 5, '5.0004'],
    ['a value on the limit', 5, 5, '5.00'],
    ['a pass that would round above the limit', 2.5451, 2.546, '2.545'],
    ['a decimal tie', 1.005, 5, '1.01'],
  ])(
    'shows %s on its true side of the limit',
    (_name, value, max, expected) => {
      expect(formatAgainstMaximum(value, max, 2)).toBe(expected);
    },
  );

  it('rounds a rating down', () => {
    expect(formatRating(31.99)).toBe('31.9');
  });
});
