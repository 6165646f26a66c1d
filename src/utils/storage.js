import AsyncStorage from '@react-native-async-storage/async-storage';
import {getDataKey, isCacheKey} from './storageKeys';

const removeKeys = async predicate => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(predicate));
};

export const removeCaches = () => removeKeys(isCacheKey);

export const removeScope = scope =>
  removeKeys(key => key.startsWith(getDataKey(scope, '')));

/** Storage for data keys: a failed write evicts the caches and is repeated. */
export const durableStorage = {
  getItem: key => AsyncStorage.getItem(key),
  removeItem: key => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch(async () => {
      await removeCaches();
      await AsyncStorage.setItem(key, value);
    }),
};
