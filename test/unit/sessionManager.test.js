import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import createSessionManager from '~providers/createSessionManager';
import {cartActions} from '~redux/reducers/cartSlice';
import {MAX_CACHE_CHARACTERS} from '~services/queryCache';
import {getCacheKey} from '~utils/storageKeys';
import createStandIns from '../../dev/preview/createStandIns';
import createCrashReporter from '../support/crashReporter';
import {
  buildAccount,
  buildError,
  buildProduct,
  buildUser,
} from '../support/fixtures';

const server = new MockAdapter(axios);
const USER = buildUser({id: '1'});
const CACHE_KEY = getCacheKey('user-1', 'queries');
const DAY_MS = 24 * 60 * 60 * 1000;
let adapters;

const flushWrites = () => jest.advanceTimersByTimeAsync(2000);

const launchManager = async () => {
  const manager = createSessionManager(adapters);
  await manager.restoreSession();
  return manager;
};

/** Signs in, then stores a cart line and the account's figures. */
const launchWithData = async () => {
  const manager = await launchManager();
  await manager.startSession({token: 'secret-token', user: USER});
  manager
    .getSnapshot()
    .store.dispatch(
      cartActions.linesAdded([{product: buildProduct(), qty: 3}]),
    );
  manager.queryClient.setQueryData(['account'], buildAccount());
  await flushWrites();
  return manager;
};

const getCartLines = manager =>
  manager.getSnapshot().store.getState().cart.lines;

const getCachedAccount = manager =>
  manager.queryClient.getQueryData(['account']);

const readAllStorage = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const sendRefusedRequest = async (manager, status, code) => {
  server.onGet('/account').reply(status, buildError(code));
  await manager.api.get('/account').catch(() => {});
  await flushWrites();
};

beforeEach(async () => {
  jest.useFakeTimers();
  server.reset();
  await AsyncStorage.clear();
  adapters = {
    ...createStandIns({apiUrl: 'https://api.example.com'}).adapters,
    crashReporter: createCrashReporter(),
  };
});

describe('launch', () => {
  it('restores the user with no network call', async () => {
    await launchWithData();
    const manager = await launchManager();

    expect(manager.getSnapshot().user).toEqual(USER);
    expect(server.history).toHaveLength(0);
  });

  it('restores the cache 30 days later', async () => {
    await launchWithData();
    jest.setSystemTime(Date.now() + 30 * DAY_MS);

    expect(getCachedAccount(await launchManager())).toEqual(buildAccount());
  });

  it('restores a query whose last refetch failed', async () => {
    const {queryClient} = await launchWithData();
    await queryClient.prefetchQuery({
      queryKey: ['account'],
      queryFn: () => Promise.reject(new Error('Timeout')),
      staleTime: 0,
    });
    await flushWrites();

    expect(getCachedAccount(await launchManager())).toEqual(buildAccount());
  });

  it('keeps the cart when the cache is corrupt', async () => {
    await launchWithData();
    await AsyncStorage.setItem(CACHE_KEY, '{"clientState": [');
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect(getCartLines(await launchManager())).toHaveLength(1);
  });

  it('ignores a keychain token that outlived an uninstall', async () => {
    await launchWithData();
    await AsyncStorage.clear();

    expect((await launchManager()).getSnapshot().user).toBeNull();
  });
});

describe('storage', () => {
  it('never holds the token', async () => {
    await launchWithData();

    expect(await readAllStorage()).not.toContain('secret-token');
  });

  it('bounds the query cache', async () => {
    const {queryClient} = await launchWithData();
    for (let index = 0; index < 30; index += 1) {
      queryClient.setQueryData(['page', index], 'x'.repeat(100000));
    }
    await flushWrites();

    const {length} = await AsyncStorage.getItem(CACHE_KEY);
    expect(length).toBeLessThan(MAX_CACHE_CHARACTERS + 1000);
  });

  it('evicts the cache when a write of the cart fails', async () => {
    const manager = await launchWithData();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const {store, flushStore} = manager.getSnapshot();
    store.dispatch(cartActions.quantityChanged({productId: '1', qty: 9}));
    await flushStore();

    expect(getCartLines(await launchManager())[0].qty).toBe(9);
  });
});

describe('sign-out', () => {
  it('removes the account from memory', async () => {
    const manager = await launchWithData();
    await manager.endSession();

    expect(getCachedAccount(manager)).toBeUndefined();
  });

  it('removes the account from storage despite a pending write', async () => {
    const manager = await launchWithData();
    manager.queryClient.setQueryData(['account'], buildAccount({overdue: '1'}));
    manager.queryClient.setQueryData(['account'], buildAccount({overdue: '2'}));
    await manager.endSession();
    await flushWrites();

    expect(await readAllStorage()).not.toContain('Calder');
  });

  it("does not show one user's cart to the next", async () => {
    const manager = await launchWithData();
    await manager.endSession();
    await manager.startSession({token: 'other', user: buildUser({id: '2'})});

    expect(getCartLines(manager)).toEqual([]);
  });
});

describe('refusals', () => {
  it('keeps the cart through a 401 and the next sign-in', async () => {
    const manager = await launchWithData();
    await sendRefusedRequest(manager, 401, 'unauthorized');
    await manager.startSession({token: 'new-token', user: USER});

    expect(getCartLines(manager)[0].qty).toBe(3);
  });

  it('drops the restored account data of a user who was unlinked', async () => {
    await launchWithData();
    const manager = await launchManager();
    await sendRefusedRequest(manager, 409, 'account_not_linked');

    expect(getCachedAccount(manager)).toBeUndefined();
    expect(await readAllStorage()).not.toContain('Calder');
  });
});

describe('crash reports', () => {
  it('identify the user by id only', async () => {
    await launchWithData();

    expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith('1');
  });
});
