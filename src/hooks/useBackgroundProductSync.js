import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {attachProductCache, syncProducts} from '~sync/productSync';
import {useAreListsRestored} from './useLists';
import {getOrderQuery, getOrdersQuery} from './useOrders';
import useSyncSession from './useSyncSession';

const RECENT_ORDER_COUNT = 20;

// These queries only schedule work, and each change of key starts it again.
const TASK_OPTIONS = {gcTime: 0, meta: {isTransient: true}, retry: 3};

/** Caches the details of the latest orders, and returns a query of their products. */
const useRecentOrderProductIds = session => {
  const queryClient = useQueryClient();
  const {data: history} = useInfiniteQuery({
    ...getOrdersQuery(session.api),
    enabled: session.isLinked,
  });
  const summaries = (history?.pages[0].items ?? [])
    .slice(0, RECENT_ORDER_COUNT)
    .map(({id, status, total}) => ({id, status, total}));

  const fetchOrder = ({id, status, total}) =>
    queryClient.fetchQuery({
      ...getOrderQuery(session.api, id),
      staleTime: ({state: {data}}) =>
        data?.status === status && data.total === total ? Infinity : 0,
    });

  const fetchProductIds = async ({signal}) => {
    const productIds = [];
    for (const summary of summaries) {
      if (!signal.aborted && session.isCurrent()) {
        const {lines} = await fetchOrder(summary);
        productIds.push(...lines.map(line => line.productId));
      }
    }
    return productIds;
  };

  return useQuery({
    ...TASK_OPTIONS,
    queryKey: ['recentOrderSync', session.key, summaries],
    queryFn: fetchProductIds,
    enabled: summaries.length > 0,
  });
};

/** Keeps the products of the cart, lists and recent orders on the device. */
const useBackgroundProductSync = () => {
  const session = useSyncSession();
  const {data: orderProductIds = [], dataUpdatedAt} =
    useRecentOrderProductIds(session);
  const isRestored = useAreListsRestored();
  const triggers = useSelector(
    ({lists, offlineProducts}) => [
      lists.syncedAt,
      lists.lastOpenedListId,
      offlineProducts.additionCount,
    ],
    shallowEqual,
  );

  useEffect(() => {
    attachProductCache(session);
  }, [session]);

  useQuery({
    ...TASK_OPTIONS,
    queryKey: ['productSync', session.key, dataUpdatedAt, triggers],
    queryFn: ({signal}) =>
      syncProducts(session, orderProductIds, signal).then(() => null),
    enabled: session.isSignedIn && isRestored,
  });
};

export default useBackgroundProductSync;
