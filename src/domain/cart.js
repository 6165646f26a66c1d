import {compareAmounts} from './money';

export const MAX_CART_LINES = 200;

/** Returns the fields of a product that a stored line needs while offline. */
export const createProductSnapshot = ({
  id,
  code,
  name,
  unit,
  price,
  imageUrl,
  active,
}) => ({id, code, name, unit, price, imageUrl, active});

/**
 * Returns `line` with today's `product`. `previousPrice` holds the price that
 * the user last agreed to, for as long as today's differs from it.
 */
export const refreshLine = (line, product) => {
  const agreedPrice = line.previousPrice ?? line.product.price;
  return {
    product: createProductSnapshot(product),
    qty: line.qty,
    ...(compareAmounts(agreedPrice, product.price) !== 0 && {
      previousPrice: agreedPrice,
    }),
  };
};

/** True if the user must confirm a change to `line` before it is ordered. */
export const isChangedLine = line =>
  !line.product.active || line.previousPrice !== undefined;

/** Returns the body of `POST /orders` for the prices that the user was shown. */
export const buildOrderRequest = (
  clientRequestId,
  fulfilmentFields,
  lines,
) => ({
  clientRequestId,
  ...fulfilmentFields,
  lines: lines.map(({product, qty}) => ({
    productId: product.id,
    qty,
    unitPrice: product.price,
  })),
});
