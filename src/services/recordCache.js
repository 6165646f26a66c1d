import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCacheKey} from '~utils/storageKeys';

/**
 * A set of JSON records with a cache key each, for data too large for one
 * key. A record that cannot be read or fails `isValid` is treated as absent.
 */
const createRecordCache = ({scope, name, isValid}) => {
  const keyPrefix = getCacheKey(scope, `${name}:`);

  const readEntry = async key => {
    const record = JSON.parse(await AsyncStorage.getItem(key));
    if (!isValid(record)) {
      throw new Error(`Invalid record in the ${name} cache`);
    }
    return [key.slice(keyPrefix.length), record];
  };

  return {
    /** Resolves to the records by id. Never rejects. */
    readRecords: async () => {
      const keys = await AsyncStorage.getAllKeys().catch(() => []);
      const results = await Promise.allSettled(
        keys.filter(key => key.startsWith(keyPrefix)).map(readEntry),
      );
      return Object.fromEntries(
        results.map(result => result.value).filter(Boolean),
      );
    },
    /** Takes `[id, record]` pairs; an undefined record is removed. */
    writeRecords: entries =>
      Promise.all(
        entries.map(([id, record]) =>
          record === undefined
            ? AsyncStorage.removeItem(keyPrefix + id)
            : AsyncStorage.setItem(keyPrefix + id, JSON.stringify(record)),
        ),
      ),
  };
};

/** Returns the ids whose values differ by identity, removed ones included. */
export const findChangedIds = (previousById, nextById) =>
  Object.keys({...previousById, ...nextById}).filter(
    id => previousById[id] !== nextById[id],
  );

export default createRecordCache;
