import AsyncStorage from '@react-native-async-storage/async-storage';
import createListActions from '~redux/createListActions';
import openStore from '~redux/store';

beforeEach(() => AsyncStorage.clear());

/** Returns a sync session on a real store, with a mock `api` and list `actions`. */
export const openSession = async () => {
  const {store, flushStore} = await openStore('1', jest.fn());
  const onLimitReached = jest.fn();
  return {
    store,
    flushStore,
    scope: 'user-1',
    api: {get: jest.fn(), put: jest.fn()},
    isCurrent: jest.fn(() => true),
    recordError: jest.fn(),
    actions: createListActions(store, onLimitReached),
    onLimitReached,
  };
};

/** Returns `lineCount` lines of one unit, with product ids from `firstId`. */
export const buildLines = (lineCount, firstId = 1) =>
  Array.from({length: lineCount}, (_line, index) => ({
    productId: String(firstId + index),
    qty: 1,
  }));
