/**
 * @param {import('./apiTypes').OrderRequest} request
 * @returns {Promise<import('./apiTypes').Order>}
 */
export const createOrder = (api, request) =>
  api.post('/orders', request, {schemaName: 'Order'});

/** @returns {Promise<import('./apiTypes').OrderPage>} */
export const fetchOrders = (api, {status, search, cursor}) =>
  api.get('/orders', {
    params: {status, search: search || undefined, cursor},
    schemaName: 'OrderPage',
  });

/** @returns {Promise<import('./apiTypes').Order>} */
export const fetchOrder = (api, orderId) =>
  api.get(`/orders/${orderId}`, {schemaName: 'Order'});

/** @returns {Promise<import('./apiTypes').DeliveryAddressList>} */
export const fetchDeliveryAddresses = api =>
  api.get('/orders/delivery-addresses', {schemaName: 'DeliveryAddressList'});
