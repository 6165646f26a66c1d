import {hasCode} from './barcodes';

const MAX_RECENT_SEARCHES = 8;
const NUMBER_OR_WORD = /\d+(?:\.\d+)?|[a-z]+/g;
// The 2 of mm² is part of the unit, and must not match as a size.
const SQUARE_MILLIMETRES = /mm[2²](?!\d)/g;
// Words match by prefix, so "switch" and "fus" find "switches" and "fuse" too.
const PLURAL_ENDING = /([a-z]{3,}?)(?:ies|es|s)\b/gi;

/** Splits `text` into words and numbers, so that "1.0mm²" is "1" and "mm". */
const tokenize = text =>
  (
    text
      .toLowerCase()
      .replace(SQUARE_MILLIMETRES, 'mm')
      .match(NUMBER_OR_WORD) ?? []
  ).map(token => (/^\d/.test(token) ? Number(token) : token));

/** A size is never approximate: numbers match exactly, and words by prefix. */
const matchesToken = (productToken, searchToken) =>
  typeof productToken === 'string' && typeof searchToken === 'string'
    ? productToken.startsWith(searchToken)
    : productToken === searchToken;

// Keyed by product, so that each is tokenized once and not on every search.
const tokensByProduct = new WeakMap();

const getProductTokens = product => {
  if (!tokensByProduct.has(product)) {
    tokensByProduct.set(product, tokenize(`${product.name} ${product.code}`));
  }
  return tokensByProduct.get(product);
};

/**
 * The offline search: returns the `products` whose name or code holds every
 * word of `search`, after any that have it as their code or barcode.
 */
export const searchProducts = (products, search) => {
  const searchTokens = tokenize(search.replace(PLURAL_ENDING, '$1'));
  if (searchTokens.length === 0) {
    return search.trim() ? [] : products;
  }
  const exactMatches = products.filter(product => hasCode(product, search));
  const wordMatches = products.filter(product =>
    searchTokens.every(searchToken =>
      getProductTokens(product).some(token => matchesToken(token, searchToken)),
    ),
  );
  return [...new Set([...exactMatches, ...wordMatches])];
};

/** Returns `recentSearches` with `search` first, and without its duplicates. */
export const addRecentSearch = (recentSearches, search) =>
  [
    search,
    ...recentSearches.filter(
      recentSearch => recentSearch.toLowerCase() !== search.toLowerCase(),
    ),
  ].slice(0, MAX_RECENT_SEARCHES);
