/** @returns {Promise<import('./apiTypes').Category[]>} */
export const fetchCategories = async api => {
  const {items} = await api.get('/categories', {schemaName: 'CategoryList'});
  return items;
};

/** @returns {Promise<import('./apiTypes').CataloguePage>} */
export const fetchCataloguePage = (
  api,
  {search, categoryId, isBoughtBefore, storeId, cursor},
  signal,
) =>
  api.get('/catalogue', {
    // axios omits null parameters.
    params: {
      search: search || null,
      boughtBefore: isBoughtBefore || null,
      categoryId,
      storeId,
      cursor,
    },
    schemaName: 'CataloguePage',
    signal,
  });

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
