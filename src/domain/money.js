import Big from 'big.js';

// Amounts are decimal strings, as the API sends them. They never become floats.

/** Returns `unitPrice` × `qty`, rounded half up to 2 places. */
export const calculateLineTotal = (unitPrice, qty) =>
  new Big(unitPrice).times(qty).toFixed(2, Big.roundHalfUp);

export const sumAmounts = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(2);

/** Returns -1, 0 or 1 as `first` is less than, equal to or more than `second`. */
export const compareAmounts = (first, second) => new Big(first).cmp(second);

/** Sums the rounded totals of the `{product, qty}` lines that are still sold. */
export const calculateSubtotal = lines =>
  sumAmounts(
    lines
      .filter(({product}) => product.active)
      .map(({product, qty}) => calculateLineTotal(product.price, qty)),
  );

const formatPounds = decimal => {
  const sign = decimal.startsWith('-') ? '−' : '';
  const [pounds, fraction] = decimal.replace('-', '').split('.');
  return `${sign}£${pounds.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
};

/** Formats a total: "£1,842.60". */
export const formatMoney = amount => formatPounds(new Big(amount).toFixed(2));

/** Formats a unit price with 2 to 4 places: "£2.86", "£0.145". */
export const formatUnitPrice = price =>
  formatPounds(new Big(price).toFixed(4).replace(/0{1,2}$/, ''));

/** Formats a unit as it follows a price: "each", "per drum". */
export const formatUnit = unit => (unit === 'each' ? unit : `per ${unit}`);

export const formatPricePerUnit = (price, unit) =>
  `${formatUnitPrice(price)} ${formatUnit(unit)}`;
