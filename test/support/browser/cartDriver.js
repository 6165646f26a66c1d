import {getDataKey, getUserScope} from '../../../src/utils/storageKeys';
import serializeSlice from '../serializeSlice';
import {callApi, fetchProduct} from './apiDriver';

/** Returns `{product, qty}` lines for an object of quantities by product code. */
export const fetchLines = (session, quantities) =>
  Promise.all(
    Object.entries(quantities).map(async ([code, qty]) => ({
      product: await fetchProduct(code, session.token),
      qty,
    })),
  );

/** Launches the app with `lines` in the cart, and opens the cart. */
export const launchCart = async (app, session, lines) => {
  const key = getDataKey(getUserScope(session.user.id), 'cart');
  await app.launch({
    session,
    device: {locationPermission: 'granted'},
    storage: {[key]: serializeSlice({lines})},
  });
  await app.tap(/^Current order/);
  await app.getButton(/Leeds Central/).waitFor();
};

export const fetchOrders = async ({token}) =>
  (await callApi('GET', '/orders', {token})).items;

/** Lets the next `POST /orders` commit on the server, and drops its response. */
export const dropNextOrderResponse = page =>
  page.route('**/orders', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
    return page.unroute('**/orders');
  });
