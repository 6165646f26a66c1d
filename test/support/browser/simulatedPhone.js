import createListActions from '../../../src/redux/createListActions';
import {selectLists} from '../../../src/redux/selectors/listSelectors';
import openStore from '../../../src/redux/store';
import createApiClient from '../../../src/services/apiClient';
import ApiError from '../../../src/services/ApiError';
import {restoreLists, syncLists} from '../../../src/sync/listSync';
import {getUserScope} from '../../../src/utils/storageKeys';
import {API_URL} from './apiDriver';

const throwError = error => {
  throw error;
};

/**
 * Returns the localStorage that AsyncStorage uses outside a phone. Once
 * `remainingWriteCount` is used up, writes are lost as if the app was killed.
 */
export const createStorage = () => {
  const values = new Map();
  const storage = {
    remainingWriteCount: Infinity,
    get length() {
      return values.size;
    },
    key: index => [...values.keys()][index],
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) =>
      storage.remainingWriteCount-- > 0 && values.set(key, value),
    removeItem: key => storage.remainingWriteCount-- > 0 && values.delete(key),
  };
  return storage;
};

/**
 * Runs the app's own store, list actions and sync in Node, against the real API.
 * `name` separates the storage keys of phones that share a user.
 */
export const launchPhone = async ({name, token}) => {
  const {store, flushStore, closeStore} = await openStore(name, throwError);
  const client = createApiClient({baseUrl: API_URL, getToken: () => token});
  const session = {
    store,
    flushStore,
    scope: getUserScope(name),
    isCurrent: () => true,
    recordError: throwError,
  };
  await restoreLists(session);

  /** `deliver(send)` decides whether and when each request reaches the server. */
  const sync = (deliver = send => send()) => {
    const api = {
      get: (...parameters) => deliver(() => client.get(...parameters)),
      put: (...parameters) => deliver(() => client.put(...parameters)),
    };
    return syncLists({...session, api}).catch(error => {
      if (error.kind !== 'network') {
        throw error;
      }
    });
  };

  return {
    actions: createListActions(store, throwError),
    getLists: () => selectLists(store.getState()),
    getPendingEdits: () => store.getState().listEdits.pending,
    flushStore,
    closeStore,
    sync,
  };
};

export const failRequest = () => Promise.reject(new ApiError('network'));
