import {useMemo} from 'react';
import {getUserScope} from '~utils/storageKeys';
import useAdapters from './useAdapters';
import useSession from './useSession';

/**
 * Returns what background work needs for one identity. `isCurrent()` turns false
 * once the API client holds another token. `key` belongs in its query keys.
 */
const useSyncSession = () => {
  const {user, store, flushStore, manager} = useSession();
  const {recordError} = useAdapters().crashReporter;
  return useMemo(
    () => ({
      api: manager.api,
      store,
      flushStore,
      recordError,
      isSignedIn: Boolean(user),
      isLinked: Boolean(user?.accountId),
      key: [user?.id, user?.accountId],
      scope: getUserScope(user?.id),
      isCurrent: () => manager.getSnapshot().store === store,
    }),
    [user, store, flushStore, manager, recordError],
  );
};

export default useSyncSession;
