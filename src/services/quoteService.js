/** @returns {Promise<import('./apiTypes').QuotePage>} */
export const fetchQuotes = (api, {status, cursor}) =>
  api.get('/quotes', {params: {status, cursor}, schemaName: 'QuotePage'});

/** @returns {Promise<import('./apiTypes').Quote>} */
export const fetchQuote = (api, quoteId) =>
  api.get(`/quotes/${quoteId}`, {schemaName: 'Quote'});

/**
 * Safe to repeat: a quote makes one order at most.
 *
 * @param {import('./apiTypes').QuoteAcceptance} acceptance
 * @returns {Promise<import('./apiTypes').Order>}
 */
export const acceptQuote = (api, quoteId, acceptance) =>
  api.post(`/quotes/${quoteId}/accept`, acceptance, {schemaName: 'Order'});

/** @returns {Promise<import('./apiTypes').Quote>} */
export const declineQuote = (api, quoteId) =>
  api.post(`/quotes/${quoteId}/decline`, undefined, {schemaName: 'Quote'});
