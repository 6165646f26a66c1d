import {
  calculateLineTotal,
  calculateSubtotal,
  formatMoney,
  formatUnitPrice,
} from '~domain/money';
import {buildProduct} from '../support/fixtures';

describe('calculateLineTotal', () => {
  it.each([
    ['0.1450', 7, '1.02'],
    ['0.0145', 1000, '14.50'],
    ['1.0050', 1, '1.01'],
    ['9999.9999', 9999, '99989999.00'],
  ])('rounds %s × %d half up to %s', (unitPrice, qty, expected) => {
    expect(calculateLineTotal(unitPrice, qty)).toBe(expected);
  });
});

describe('calculateSubtotal', () => {
  it('sums line totals after rounding each', () => {
    const line = {product: buildProduct({price: '0.1450'}), qty: 7};

    expect(calculateSubtotal([line, line])).toBe('2.04');
  });

  it('leaves out a withdrawn product', () => {
    const lines = [
      {product: buildProduct({price: '2.0000'}), qty: 1},
      {product: buildProduct({active: false}), qty: 1},
    ];

    expect(calculateSubtotal(lines)).toBe('2.00');
  });
});

describe('formatMoney', () => {
  it.each([
    ['1234567.5', '£1,234,567.50'],
    ['999.00', '£999.00'],
    ['-1200.10', '−£1,200.10'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });
});

describe('formatUnitPrice', () => {
  it.each([
    ['100.0000', '£100.00'],
    ['0.1450', '£0.145'],
    ['0.0145', '£0.0145'],
  ])('formats %s as %s', (price, expected) => {
    expect(formatUnitPrice(price)).toBe(expected);
  });
});
