import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {cartActions} from '~redux/reducers/cartSlice';
import {fetchProductsById} from '~services/productService';
import useApi from './useApi';

/**
 * Returns `refreshCart()`, which updates the lines to today's products and marks
 * those that changed. New prices of `acceptedIds` are taken without a mark.
 */
const useCartRefresh = () => {
  const api = useApi();
  const store = useStore();

  return useCallback(
    async (acceptedIds = []) => {
      const ids = store.getState().cart.lines.map(line => line.product.id);
      if (ids.length > 0) {
        const products = await fetchProductsById(api, ids);
        store.dispatch(cartActions.productsRefreshed({ids, products}));
        store.dispatch(cartActions.pricesAccepted(acceptedIds));
      }
    },
    [api, store],
  );
};

export default useCartRefresh;
