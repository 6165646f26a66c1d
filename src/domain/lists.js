import Joi from 'joi';
import formatCount from '~utils/formatCount';
import {calculateSubtotal, formatMoney} from './money';
import {MAX_LENGTH_MESSAGE} from './validateForm';

export const MAX_LIST_COUNT = 200;
export const MAX_LIST_LINES = 500;
const MAX_LIST_NAME_LENGTH = 60;

// Control characters and unpaired surrogates, which the API cannot store.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

export const listNameFormSchema = Joi.object({
  name: Joi.string()
    .replace(UNSTORABLE_CHARACTERS, ' ')
    .replace(/^\s+|\s+$/g, '')
    .max(MAX_LIST_NAME_LENGTH)
    .messages({
      'string.empty': 'Enter a name for the list',
      'string.max': MAX_LENGTH_MESSAGE,
    }),
});

/** Returns `name` + `suffix`, with `name` shortened to keep within the limit. */
export const fitListName = (name, suffix = '') =>
  name.slice(0, MAX_LIST_NAME_LENGTH - suffix.length).trimEnd() + suffix;

/**
 * Joins `{productId, qty}` lines to `productsById`. Returns the `{product, qty}`
 * lines, and the number of lines whose product is not on the device.
 */
export const joinProducts = (lines, productsById) => {
  const productLines = lines
    .filter(({productId}) => productsById[productId])
    .map(({productId, qty}) => ({product: productsById[productId], qty}));
  return {productLines, missingCount: lines.length - productLines.length};
};

/** Formats the estimate, as a lower bound while any line has no price. */
export const formatListTotal = ({productLines, missingCount}) => {
  if (missingCount > 0 && productLines.length === 0) {
    return 'Not priced yet';
  }
  const total = formatMoney(calculateSubtotal(productLines));
  return missingCount > 0 ? `From ${total}` : total;
};

const formatSharedLine = ({product, qty}) => {
  const unit = product.unit === 'each' ? '' : ` ${product.unit}`;
  const status = product.active ? '' : ', no longer sold';
  return `${qty}${unit} × ${product.name} (${product.code}${status})`;
};

/** Formats a list as a message. It omits prices, which are the account's own. */
export const formatListText = (name, {productLines, missingCount}) =>
  [
    name,
    '',
    ...productLines.map(formatSharedLine),
    ...(missingCount > 0
      ? [`${formatCount(missingCount, 'more line')} not shown`]
      : []),
  ].join('\n');
