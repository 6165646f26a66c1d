import {createSlice} from '@reduxjs/toolkit';
import {createOfflineProduct} from '~domain/offlineProducts';
import {cartActions} from './cartSlice';

const initialState = {
  isRestored: false,
  productsById: {},
  // Increases with each product that still has to be fetched.
  additionCount: 0,
};

/** A line may come from an old order or a guest, so its price never overwrites. */
const addMissingProducts = (state, {payload: lines}) => {
  for (const {product} of lines) {
    if (!state.productsById[product.id]) {
      state.productsById[product.id] = createOfflineProduct(product, 0);
      state.additionCount += 1;
    }
  }
};

const offlineProductsSlice = createSlice({
  name: 'offlineProducts',
  initialState,
  reducers: {
    productsRestored: (state, {payload: productsById}) => {
      state.productsById = {...state.productsById, ...productsById};
      state.isRestored = true;
    },
    linesAdded: addMissingProducts,
    productsFetched: (state, {payload: products}) => {
      products.forEach(product => {
        state.productsById[product.id] = product;
      });
    },
    productsEvicted: (state, {payload: productIds}) => {
      productIds.forEach(productId => delete state.productsById[productId]);
    },
  },
  extraReducers: builder =>
    builder.addCase(cartActions.linesAdded, addMissingProducts),
});

export const offlineProductActions = offlineProductsSlice.actions;

export default offlineProductsSlice.reducer;
