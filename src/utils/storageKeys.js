const KEY_PREFIX = 'ferrule:v1';
const CACHE_MARKER = ':cache:';

/** The scope of values that belong to the phone and not to a user. */
export const DEVICE_SCOPE = 'device';

export const getUserScope = userId => (userId ? `user-${userId}` : 'guest');

/** Returns the key of a value that only the device holds, such as the cart. */
export const getDataKey = (scope, name) => `${KEY_PREFIX}:${scope}:${name}`;

/** Returns the key of a value that can be fetched again, and so evicted. */
export const getCacheKey = (scope, name) =>
  `${KEY_PREFIX}:${scope}${CACHE_MARKER}${name}`;

export const isCacheKey = key => key.includes(CACHE_MARKER);
