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
