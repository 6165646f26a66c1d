import {createSlice, original} from '@reduxjs/toolkit';
import {
  createProductSnapshot,
  MAX_CART_LINES,
  refreshLines,
} from '~domain/cart';
import {EMPTY_FULFILMENT} from '~domain/fulfilment';
import {mergeLines} from '~domain/lineMerge';

const initialState = {
  lines: [],
  form: EMPTY_FULFILMENT,
  // The order request whose outcome is not known yet.
  pendingRequest: null,
};

/** Wraps a reducer so that it does nothing while a request is pending. */
const guardEdit = reducer => (state, action) => {
  if (!state.pendingRequest) {
    reducer(state, action);
  }
};

const findLine = (state, productId) =>
  state.lines.find(line => line.product.id === productId);

const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    linesAdded: guardEdit((state, {payload: additions}) => {
      const snapshots = additions.map(({product, qty}) => ({
        product: createProductSnapshot(product),
        qty,
      }));
      state.lines = mergeLines(state.lines, snapshots, MAX_CART_LINES).lines;
    }),
    quantityChanged: guardEdit((state, {payload: {productId, qty}}) => {
      const line = findLine(state, productId);
      if (line) {
        line.qty = qty;
      }
    }),
    lineRemoved: guardEdit((state, {payload: productId}) => {
      state.lines = state.lines.filter(line => line.product.id !== productId);
    }),
    lineRestored: guardEdit((state, {payload: {line, index}}) => {
      if (
        !findLine(state, line.product.id) &&
        state.lines.length < MAX_CART_LINES
      ) {
        state.lines.splice(index, 0, line);
      }
    }),
    productsRefreshed: guardEdit((state, {payload: {ids, products}}) => {
      // Reading through the draft would create a proxy for every line.
      refreshLines(original(state).lines, ids, products).forEach(
        (line, index) => {
          state.lines[index] = line;
        },
      );
    }),
    pricesAccepted: guardEdit((state, {payload: productIds}) => {
      productIds.forEach(id => delete findLine(state, id)?.previousPrice);
    }),
    withdrawnLinesRemoved: guardEdit(state => {
      state.lines = state.lines.filter(line => line.product.active);
    }),
    formChanged: guardEdit((state, {payload: changes}) => {
      Object.assign(state.form, changes);
    }),
    cartEmptied: guardEdit(state => {
      state.lines = [];
    }),
    submitStarted: guardEdit((state, {payload: request}) => {
      state.pendingRequest = request;
    }),
    submitRefused: state => {
      state.pendingRequest = null;
    },
    // The next order usually goes to the same branch or site.
    submitSucceeded: state => ({
      ...initialState,
      form: {...state.form, poRef: '', notes: ''},
    }),
  },
});

export const cartActions = cartSlice.actions;

export default cartSlice.reducer;
