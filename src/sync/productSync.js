import {
  createDeletedProduct,
  createOfflineProduct,
  findEvictedIds,
  limitProductIds,
} from '~domain/offlineProducts';
import {offlineProductActions} from '~redux/reducers/offlineProductsSlice';
import {selectListLines, selectLists} from '~redux/selectors/listSelectors';
import {selectProductsById} from '~redux/selectors/productSelectors';
import {readProducts, writeProducts} from '~services/productCache';
import {fetchProductsById} from '~services/productService';

// `session` is the value of useSyncSession.

const MAX_IDS_PER_REQUEST = 200;
const MAX_AGE_MS = 12 * 60 * 60 * 1000;
const OPEN_LIST_MAX_AGE_MS = 60 * 1000;

const getProductIds = lines => lines.map(line => line.productId);

/** Restores the stored products, and stores each change while `session` lasts. */
export const attachProductCache = async session => {
  const {store, scope, isCurrent, recordError} = session;
  let writtenById = await readProducts(scope);
  store.subscribe(() => {
    const productsById = selectProductsById(store.getState());
    if (productsById !== writtenById && isCurrent()) {
      writeProducts(scope, productsById, writtenById).catch(recordError);
      writtenById = productsById;
    }
  });
  store.dispatch(offlineProductActions.productsRestored(writtenById));
};

const refreshProducts = async ({api, store}, ids) => {
  const fetchedProducts = await fetchProductsById(api, ids);
  const storedById = selectProductsById(store.getState());
  const products = ids.map(id =>
    createOfflineProduct(
      fetchedProducts.find(product => product.id === id) ??
        createDeletedProduct(id, storedById[id]),
      Date.now(),
    ),
  );
  store.dispatch(offlineProductActions.productsFetched(products));
};

/**
 * Fetches the missing and outdated products of the cart, the lists and
 * `orderProductIds`. Stops between requests once `signal` is aborted.
 */
export const syncProducts = async (session, orderProductIds, signal) => {
  const state = session.store.getState();
  const productsById = selectProductsById(state);
  const openListIds = new Set(
    getProductIds(selectListLines(state, state.lists.lastOpenedListId)),
  );
  const requiredIds = limitProductIds([
    state.cart.lines.map(line => line.product.id),
    [...openListIds],
    ...selectLists(state).map(list => getProductIds(list.lines)),
    orderProductIds,
  ]);
  session.store.dispatch(
    offlineProductActions.productsEvicted(
      findEvictedIds(productsById, requiredIds),
    ),
  );

  const outdatedIds = requiredIds.filter(id => {
    const ageMs = Date.now() - (productsById[id]?.savedAt ?? 0);
    return ageMs > (openListIds.has(id) ? OPEN_LIST_MAX_AGE_MS : MAX_AGE_MS);
  });
  while (outdatedIds.length > 0 && !signal.aborted && session.isCurrent()) {
    await refreshProducts(session, outdatedIds.splice(0, MAX_IDS_PER_REQUEST));
  }
};
