import {MAX_QUANTITY} from './quantity';

/**
 * Adds `additions` to `lines`, both `{product, qty}`, without mutating either.
 * A product that is already present has its quantity increased.
 *
 * `omissions` are `{product, qty, reason}`, where `qty` was left out and
 * `reason` is withdrawn, lineLimit or quantityLimit.
 */
export const mergeLines = (lines, additions, maxLineCount) => {
  const linesById = new Map(lines.map(line => [line.product.id, line]));
  const accepted = [];
  const omissions = [];

  for (const {product, qty} of additions) {
    const line = linesById.get(product.id);
    if (!product.active) {
      omissions.push({product, qty, reason: 'withdrawn'});
    } else if (!line && linesById.size >= maxLineCount) {
      omissions.push({product, qty, reason: 'lineLimit'});
    } else {
      const currentQty = line?.qty ?? 0;
      const addedQty = Math.min(qty, MAX_QUANTITY - currentQty);
      if (addedQty > 0) {
        linesById.set(product.id, {
          ...(line ?? {product}),
          qty: currentQty + addedQty,
        });
        accepted.push({product, qty: addedQty});
      }
      if (addedQty < qty) {
        omissions.push({product, qty: qty - addedQty, reason: 'quantityLimit'});
      }
    }
  }
  return {lines: [...linesById.values()], accepted, omissions};
};

/** Describes `omissions` to the user, one line each. */
export const describeOmissions = (omissions, maxLineCount) => {
  const explanations = {
    withdrawn: 'no longer sold',
    lineLimit: `over the limit of ${maxLineCount} lines`,
    quantityLimit: `over the limit of ${MAX_QUANTITY} of one item`,
  };
  return omissions
    .map(
      ({product, qty, reason}) =>
        `${qty} × ${product.name}: ${explanations[reason]}`,
    )
    .join('\n\n');
};
