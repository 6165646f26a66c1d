/** @returns {Promise<import('./apiTypes').Store[]>} */
export const fetchStores = async api => {
  const {items} = await api.get('/stores', {schemaName: 'StoreList'});
  return items;
};

/**
 * Counts the `{productId, qty}` lines that each store can supply.
 * @returns {Promise<import('./apiTypes').StoreAvailability[]>}
 */
export const fetchAvailability = async (api, lines, signal) => {
  const {items} = await api.post(
    '/stores/availability',
    {lines},
    {schemaName: 'StoreAvailabilityList', signal},
  );
  return items;
};
