import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {deviceReducers, memoryReducers, userReducers} from '~redux/reducers';
import {durableStorage} from '~utils/storage';
import {DEVICE_SCOPE, getDataKey, getUserScope} from '~utils/storageKeys';

/**
 * Creates the store of one user, or of the guest, and resolves once it is
 * restored. `flushStore` rejects if a pending write fails.
 */
const openStore = async (userId, onWriteError) => {
  let failedWriteCount = 0;

  const persistReducers = (reducers, scope) =>
    Object.entries(reducers).map(([name, reducer]) => [
      name,
      persistReducer(
        {
          key: getDataKey(scope, name),
          keyPrefix: '',
          storage: durableStorage,
          // After the default timeout, a slow read is overwritten by empty state.
          timeout: 0,
          version: 1,
          writeFailHandler: error => {
            failedWriteCount += 1;
            onWriteError(error);
          },
        },
        reducer,
      ),
    ]);

  const store = configureStore({
    reducer: Object.fromEntries([
      ...persistReducers(deviceReducers, DEVICE_SCOPE),
      ...persistReducers(userReducers, getUserScope(userId)),
      ...Object.entries(memoryReducers),
    ]),
    // redux-persist's actions carry functions, and both checks walk every line.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  });

  const persistor = await new Promise(resolve => {
    const restoringPersistor = persistStore(store, null, () =>
      resolve(restoringPersistor),
    );
  });

  const flushStore = async () => {
    const initialFailureCount = failedWriteCount;
    await persistor.flush();
    if (failedWriteCount > initialFailureCount) {
      throw new Error('Failed to write the store to AsyncStorage');
    }
  };

  const closeStore = async () => {
    await persistor.flush();
    persistor.pause();
  };

  return {store, flushStore, closeStore};
};

export default openStore;
