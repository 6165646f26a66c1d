import {fetchCableOffers} from '~services/cableService';
import useApi from './useApi';
import useDebouncedValue from './useDebouncedValue';
import useIsOnline from './useIsOnline';
import {useScreenQuery} from './useScreenQuery';

const DEBOUNCE_MS = 300;

// Each length typed makes a query, so unused ones are dropped.
const GC_TIME_MS = 60000;

const getStatus = (params, isOnline, query) => {
  if (!params) {
    return 'idle';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (query.data) {
    return query.data.length > 0 ? 'ready' : 'empty';
  }
  return query.isError && !query.isFetching ? 'error' : 'loading';
};

/**
 * Loads the offers for `params`, which are null while there is no size.
 * Only the request is debounced: the offers of an earlier size never show.
 */
const useCableOffers = (params, storeId) => {
  const api = useApi();
  const isOnline = useIsOnline();
  const paramsText = JSON.stringify(params);
  const isSettled = useDebouncedValue(paramsText, DEBOUNCE_MS) === paramsText;
  const query = useScreenQuery({
    queryKey: ['cableOffers', params, storeId],
    queryFn: () => fetchCableOffers(api, {...params, storeId}),
    enabled: Boolean(params) && isSettled,
    gcTime: GC_TIME_MS,
    meta: {isTransient: true},
  });
  return {
    status: getStatus(params, isOnline, query),
    offers: query.data,
    refetchOffers: () => query.refetch(),
  };
};

export default useCableOffers;
