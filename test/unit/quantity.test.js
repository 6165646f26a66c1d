import {parseQuantity} from '~domain/quantity';

describe('parseQuantity', () => {
  it.each([
    ['1', 1],
    [' 12 ', 12],
    ['1,000', 1000],
    ['9999', 9999],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  it.each(['', '0', '10000', '1.5', '1,5', '-3', '1e3'])(
    'refuses "%s"',
    text => {
      expect(parseQuantity(text)).toBeNull();
    },
  );
});
