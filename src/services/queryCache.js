import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {getCacheKey} from '~utils/storageKeys';

// A query's `meta` may set:
//   isPublic     the same for every user, so it survives sign-in and sign-out
//   isEssential  stored ahead of other queries when the cache is full
//   isTransient  never stored

// Android cannot read back a value over about 2 MB.
export const MAX_CACHE_CHARACTERS = 900000;
const STALE_TIME_MS = 30000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // No retry: after one 15 s timeout the screen falls back to the cache.
      queries: {gcTime: Infinity, retry: false, staleTime: STALE_TIME_MS},
      // By default an offline mutation would send itself on reconnect.
      mutations: {gcTime: Infinity, networkMode: 'always'},
    },
  });

const comparePriority = (first, second) =>
  Number(Boolean(second.meta?.isEssential)) -
    Number(Boolean(first.meta?.isEssential)) ||
  second.state.dataUpdatedAt - first.state.dataUpdatedAt;

/** A query whose refetch failed is stored as the success that preceded it. */
const omitFailure = query => ({
  ...query,
  state: {
    ...query.state,
    error: null,
    fetchFailureReason: null,
    status: 'success',
  },
});

/** Splits `queries` into those that fit MAX_CACHE_CHARACTERS and the rest. */
const partitionBySize = queries => {
  const retained = [];
  const overflow = [];
  let characterCount = 0;
  for (const query of queries.map(omitFailure).sort(comparePriority)) {
    const {length} = JSON.stringify(query);
    if (characterCount + length <= MAX_CACHE_CHARACTERS) {
      characterCount += length;
      retained.push(query);
    } else {
      overflow.push(query);
    }
  }
  return {retained, overflow};
};

/**
 * Restores the stored queries of `scope` and stores each later change.
 * Resolves to a function that stops the writes, pending ones included.
 */
export const attachQueryCache = async (queryClient, scope, onError) => {
  let isAttached = true;

  const serialize = client => {
    const {retained, overflow} = partitionBySize(client.clientState.queries);
    overflow.forEach(({queryKey}) =>
      queryClient.removeQueries({queryKey, exact: true, type: 'inactive'}),
    );
    const clientState = {mutations: [], queries: retained};
    return JSON.stringify({...client, clientState});
  };

  const persister = createAsyncStoragePersister({
    key: getCacheKey(scope, 'queries'),
    serialize,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      setItem: (key, value) => isAttached && AsyncStorage.setItem(key, value),
    },
  });

  // The library deletes a corrupt cache before it rejects.
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
  }).catch(() => onError(new Error('Discarded an unreadable query cache')));

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
  });

  return () => {
    isAttached = false;
    unsubscribe();
  };
};

/** Drops every query that depends on the user, and refetches those on screen. */
export const resetPrivateQueries = queryClient => {
  queryClient.resetQueries({predicate: query => !query.meta?.isPublic});
};
