import {formatAgainstMaximum, formatRating} from '~domain/electrical/figures';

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
