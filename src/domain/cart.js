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
const refreshLine = (line, product) => {
  const agreedPrice = line.previousPrice ?? line.product.price;
  return {
    product: createProductSnapshot(product),
    qty: line.qty,
    ...(compareAmounts(agreedPrice, product.price) !== 0 && {
      previousPrice: agreedPrice,
    }),
  };
};

const isSameLine = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Refreshes the lines of the requested `ids`; one that is not in `products` has
 * been deleted. An unchanged line keeps its identity, so its row does not render.
 */
export const refreshLines = (lines, ids, products) => {
  const productsById = new Map(products.map(product => [product.id, product]));
  return lines.map(line => {
    if (!ids.includes(line.product.id)) {
      return line;
    }
    const product = productsById.get(line.product.id);
    const nextLine = refreshLine(
      line,
      product ?? {...line.product, active: false},
    );
    return isSameLine(line, nextLine) ? line : nextLine;
  });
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
