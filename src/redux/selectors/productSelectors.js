export const selectProductsById = state => state.offlineProducts.productsById;
