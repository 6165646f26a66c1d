import {getAvailabilityBadge, getStockBadge} from '~domain/stock';

describe('getStockBadge', () => {
  it.each([
    [-2, 'Out of stock'],
    [0, 'Out of stock'],
    [9, '9 left'],
    [10, 'In stock'],
  ])('labels %i as "%s"', (qty, expectedLabel) => {
    expect(getStockBadge(qty).label).toBe(expectedLabel);
  });

  it('has no badge for unknown stock', () => {
    expect(getStockBadge(null)).toBeNull();
  });
});

describe('getAvailabilityBadge', () => {
  it.each([
    [3, 0, 'All lines in stock'],
    [2, 0, '2 of 3 lines in stock'],
    [1, 1, '1 of 3 lines in stock, 1 not known'],
    [0, 3, 'Stock not known'],
  ])(
    'labels %i in stock and %i unknown of 3 as "%s"',
    (inStockLineCount, unknownLineCount, expectedLabel) => {
      expect(
        getAvailabilityBadge({inStockLineCount, unknownLineCount}, 3).label,
      ).toBe(expectedLabel);
    },
  );
});
