/** @returns {Promise<import('./apiTypes').Product>} */
export const fetchProduct = (api, productId, storeIds) =>
  api.get(`/products/${productId}`, {
    params: {storeIds: storeIds.join(',') || null},
    schemaName: 'Product',
  });

/**
 * Fetches the products with `code` as a barcode or as their product code.
 * @returns {Promise<import('./apiTypes').ProductSummary[]>}
 */
export const fetchProductsByCode = async (api, code, options) => {
  const {items} = await api.get(
    `/products/barcode/${encodeURIComponent(code)}`,
    {schemaName: 'ProductList', ...options},
  );
  return items;
};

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
