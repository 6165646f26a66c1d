/** @returns {Promise<import('./apiTypes').Account>} */
export const fetchAccount = api => api.get('/account', {schemaName: 'Account'});

/** @returns {Promise<import('./apiTypes').User>} */
export const linkAccount = (api, {accountNumber, linkCode}) =>
  api.post('/account/link', {accountNumber, linkCode}, {schemaName: 'User'});
