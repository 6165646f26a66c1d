import formatCount from '~utils/formatCount';

const LOW_STOCK_QTY = 10;

export const UNKNOWN_STOCK_BADGE = {label: 'Stock not known', tone: 'neutral'};

/**
 * Returns a Badge's `{label, tone}` for a stock quantity, or null if the stock
 * is unknown. With `hasCount`, ample stock is counted too.
 */
export const getStockBadge = (qty, {hasCount = false} = {}) => {
  if (qty === null || qty === undefined) {
    return null;
  }
  if (qty <= 0) {
    return {label: 'Out of stock', tone: 'error'};
  }
  if (qty < LOW_STOCK_QTY) {
    return {label: `${qty} left`, tone: 'warning'};
  }
  return {label: hasCount ? `${qty} in stock` : 'In stock', tone: 'success'};
};

/** Returns a Badge's `{label, tone}` for the lines that a branch can supply. */
export const getAvailabilityBadge = (
  {inStockLineCount, unknownLineCount},
  lineCount,
) => {
  if (inStockLineCount === lineCount) {
    const label = lineCount === 1 ? 'In stock' : 'All lines in stock';
    return {label, tone: 'success'};
  }
  if (unknownLineCount === lineCount) {
    return UNKNOWN_STOCK_BADGE;
  }
  const label = `${inStockLineCount} of ${formatCount(lineCount, 'line')} in stock`;
  if (unknownLineCount > 0) {
    return {label: `${label}, ${unknownLineCount} not known`, tone: 'warning'};
  }
  return {label, tone: inStockLineCount > 0 ? 'warning' : 'error'};
};
