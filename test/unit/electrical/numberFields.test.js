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
