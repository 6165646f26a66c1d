const MAX_OFFLINE_PRODUCTS = 5000;

const DELETED_PRODUCT = {
  code: 'No code',
  name: 'Product no longer in the catalogue',
  unit: 'each',
  price: '0.0000',
};

/**
 * Returns `product` as a ProductSummary with `savedAt`, the time in ms at which
 * its price was fetched, or 0 if that is unknown. Stock is never stored.
 */
export const createOfflineProduct = (product, savedAt) => ({
  id: product.id,
  code: product.code,
  name: product.name,
  unit: product.unit,
  price: product.price,
  listPrice: product.listPrice ?? product.price,
  imageUrl: product.imageUrl ?? null,
  barcodes: product.barcodes ?? [],
  active: product.active,
  stockQty: null,
  savedAt,
});

/** Returns an inactive placeholder for a product that the supplier deleted. */
export const createDeletedProduct = (id, storedProduct = DELETED_PRODUCT) => ({
  ...storedProduct,
  id,
  active: false,
});

/** Returns the distinct ids of `idGroups`, earlier groups first, up to the cap. */
export const limitProductIds = idGroups =>
  [...new Set(idGroups.flat())].slice(0, MAX_OFFLINE_PRODUCTS);

/** Returns the ids to evict to stay within the cap: not required, oldest first. */
export const findEvictedIds = (productsById, requiredIds) => {
  const requiredIdSet = new Set(requiredIds);
  return Object.values(productsById)
    .filter(product => !requiredIdSet.has(product.id))
    .sort((first, second) => second.savedAt - first.savedAt)
    .slice(MAX_OFFLINE_PRODUCTS - requiredIds.length)
    .map(product => product.id);
};
