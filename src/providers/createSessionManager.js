import openStore from '~redux/store';
import createApiClient from '~services/apiClient';
import {
  attachQueryCache,
  createQueryClient,
  resetPrivateQueries,
} from '~services/queryCache';
import {durableStorage, removeCaches, removeScope} from '~utils/storage';
import {DEVICE_SCOPE, getDataKey, getUserScope} from '~utils/storageKeys';

const USER_KEY = getDataKey(DEVICE_SCOPE, 'user');

/**
 * Owns who is signed in, and the API client, store and query cache that belong
 * to them. Its snapshot is null until `restoreSession` has read the device.
 */
const createSessionManager = ({config, crashReporter, tokenStore}) => {
  const {recordError} = crashReporter;
  const queryClient = createQueryClient();
  const listeners = new Set();
  let snapshot = null;
  let token = null;
  let detachQueryCache = () => {};
  let lastTransition = Promise.resolve();

  const publishSnapshot = changes => {
    snapshot = {...snapshot, ...changes};
    listeners.forEach(listener => listener());
  };

  /** Runs transitions one at a time, since each one rewrites storage. */
  const serializeTransition =
    transition =>
    (...parameters) => {
      const result = lastTransition.then(() => transition(...parameters));
      lastTransition = result.catch(recordError);
      return result;
    };

  const openUserStore = user =>
    openStore(user?.id, error => {
      recordError(error);
      publishSnapshot({hasStorageFailed: true});
    });

  const attachUserCache = async user => {
    const scope = getUserScope(user?.id);
    detachQueryCache = await attachQueryCache(queryClient, scope, recordError);
  };

  /** Makes `user` current, and drops all data cached for the previous identity. */
  const switchIdentity = async (user, nextToken, changes) => {
    detachQueryCache();
    await snapshot.closeStore();
    await removeCaches().catch(recordError);
    const userStore = await openUserStore(user);
    await attachUserCache(user);
    // No await from here on: the token, store and cache change together.
    token = nextToken;
    resetPrivateQueries(queryClient);
    crashReporter.setUserId(user?.id ?? null);
    publishSnapshot({user, ...userStore, ...changes});
  };

  const readCredentials = async () => {
    const [storedToken, userJson] = await Promise.all([
      tokenStore.readToken(),
      durableStorage.getItem(USER_KEY),
    ]);
    // The iOS keychain outlives an uninstall, so a token alone is no session.
    return storedToken && userJson
      ? {storedToken, user: JSON.parse(userJson)}
      : null;
  };

  const writeUser = user =>
    durableStorage.setItem(USER_KEY, JSON.stringify(user));

  const clearSession = async changes => {
    await tokenStore.deleteToken().catch(recordError);
    await durableStorage.removeItem(USER_KEY).catch(recordError);
    await switchIdentity(null, null, changes);
  };

  const restoreSession = serializeTransition(async () => {
    const credentials = await readCredentials().catch(recordError);
    const user = credentials?.user ?? null;
    token = credentials?.storedToken ?? null;
    crashReporter.setUserId(user?.id ?? null);
    const [userStore] = await Promise.all([
      openUserStore(user),
      attachUserCache(user),
    ]);
    publishSnapshot({user, ...userStore, expiredEmail: null});
  });

  const startSession = serializeTransition(async session => {
    // Removed first, so that a kill cannot pair one user with another's token.
    await durableStorage.removeItem(USER_KEY);
    await tokenStore.writeToken(session.token);
    await writeUser(session.user);
    await switchIdentity(session.user, session.token, {expiredEmail: null});
  });

  /** Applies a link or an unlink of the current user. */
  const updateUser = serializeTransition(async user => {
    const currentUser = snapshot.user;
    if (
      user.id === currentUser?.id &&
      user.accountId !== currentUser.accountId
    ) {
      await switchIdentity(user, token);
      await writeUser(user).catch(recordError);
    }
  });

  const expireSession = serializeTransition(async () => {
    if (snapshot.user) {
      await clearSession({expiredEmail: snapshot.user.email});
    }
  });

  /** The cart and unsent list edits stay for the user's next sign-in. */
  const endSession = serializeTransition(() => clearSession());

  const eraseUser = serializeTransition(async userId => {
    await clearSession();
    await removeScope(getUserScope(userId));
  });

  const api = createApiClient({
    baseUrl: config.apiUrl,
    getToken: () => token,
    onUnauthorized: expireSession,
    onAccountNotLinked: () => {
      const user = {...snapshot.user, accountId: null, linkedAt: null};
      // Deferred, so that the store is still open when the caller is rejected.
      setTimeout(() => updateUser(user));
    },
    onInvalidPayload: recordError,
  });

  return {
    api,
    queryClient,
    restoreSession,
    startSession,
    updateUser,
    endSession,
    eraseUser,
    dispose: () => detachQueryCache(),
    getSnapshot: () => snapshot,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

export default createSessionManager;
