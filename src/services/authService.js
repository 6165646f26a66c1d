export const requestSignInCode = (api, email) =>
  api.post('/auth/code', {email});

/** @returns {Promise<import('./apiTypes').Session>} */
export const createSession = (api, {email, code}) =>
  api.post('/auth/session', {email, code}, {schemaName: 'Session'});

export const deleteSession = api => api.delete('/auth/session');

/** @returns {Promise<import('./apiTypes').User>} */
export const fetchUser = api => api.get('/auth/user', {schemaName: 'User'});

export const deleteUser = api => api.delete('/auth/user');
