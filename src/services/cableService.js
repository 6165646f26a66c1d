/**
 * Fetches the ways to buy a run of cable, cheapest first.
 * @returns {Promise<import('./apiTypes').CableOffer[]>}
 */
export const fetchCableOffers = async (api, params) => {
  const {items} = await api.get('/cables', {
    params,
    schemaName: 'CableOfferList',
  });
  return items;
};
