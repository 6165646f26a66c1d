import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {selectPendingEdits} from '~redux/selectors/listSelectors';
import {restoreLists, syncLists} from '~sync/listSync';
import {useListsSyncedAt} from './useLists';
import {useScreenQuery} from './useScreenQuery';
import useSyncSession from './useSyncSession';

// Long enough for a run of taps on a stepper to become one edit.
const SEND_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30000;

/** The query only schedules the sync; the lists themselves live in the store. */
const useSyncQueryOptions = () => {
  const session = useSyncSession();
  const isRestored = useSelector(state => state.lists.isRestored);
  return {
    queryKey: ['listSync', session.key],
    queryFn: () => syncLists(session).then(() => null),
    enabled: session.isSignedIn && isRestored,
    meta: {isTransient: true},
    refetchOnMount: false,
    staleTime: 0,
  };
};

/** Syncs whenever the screen gains focus, and returns the sync's query. */
export const useListSyncQuery = () => useScreenQuery(useSyncQueryOptions());

/** Returns the sync's state as OfflineNotice reads a query's. */
export const useListSyncStatus = () => {
  const {dataUpdatedAt, errorUpdatedAt, isFetching, refetch} = useQuery(
    useSyncQueryOptions(),
  );
  const syncedAt = useListsSyncedAt();

  return {
    dataUpdatedAt: syncedAt,
    isRefetchError: errorUpdatedAt > dataUpdatedAt,
    isFetching,
    refetch,
  };
};

/** Restores the lists, then sends pending edits until none is left. */
export const useBackgroundListSync = () => {
  const session = useSyncSession();
  const options = useSyncQueryOptions();
  const {fetchStatus, dataUpdatedAt, errorUpdatedAt, refetch} =
    useQuery(options);
  const hasPendingEdits = useSelector(
    state => selectPendingEdits(state).length > 0,
  );
  const failureCountRef = useRef(0);
  useEffect(() => {
    restoreLists(session);
  }, [session]);

  // Offline, the query stays paused and resumes by itself on reconnect.
  useEffect(() => {
    if (!options.enabled || !hasPendingEdits || fetchStatus !== 'idle') {
      return undefined;
    }
    failureCountRef.current =
      errorUpdatedAt > dataUpdatedAt ? failureCountRef.current + 1 : 0;
    const timer = setTimeout(
      () => refetch({cancelRefetch: false}),
      Math.min(
        SEND_DELAY_MS * 2 ** failureCountRef.current,
        MAX_RETRY_DELAY_MS,
      ),
    );
    return () => clearTimeout(timer);
  }, [
    options.enabled,
    hasPendingEdits,
    fetchStatus,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  ]);
};
