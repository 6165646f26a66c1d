/**
 * Fetches up to 200 products at today's prices, withdrawn ones included.
 * @returns {Promise<import('./apiTypes').ProductSummary[]>}
 */
export const fetchProductsById = async (api, ids) => {
  const {items} = await api.get('/products', {
    params: {ids: ids.join(',')},
    schemaName: 'ProductList',
  });
  return items;
};
