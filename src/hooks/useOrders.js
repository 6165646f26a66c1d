import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {isOpenOrder} from '~domain/orderStatus';
import {
  fetchDeliveryAddresses,
  fetchOrder,
  fetchOrders,
} from '~services/orderService';
import useApi from './useApi';
import {CURSOR_PAGING, usePagedQuery, useScreenQuery} from './useScreenQuery';
import useSession from './useSession';

const POLL_INTERVAL_MS = 15000;

export const getOrderQuery = (api, orderId) => ({
  queryKey: ['order', orderId],
  queryFn: () => fetchOrder(api, orderId),
  meta: {isEssential: true},
});

export const getOrdersQuery = (api, {status = null, search = ''} = {}) => ({
  queryKey: ['orders', {status, search}],
  queryFn: ({pageParam}) =>
    fetchOrders(api, {status, search, cursor: pageParam}),
  meta: {isEssential: !status && !search},
  ...CURSOR_PAGING,
});

/** Returns `{query, items}`, newest first. */
export const useOrders = filters => {
  const api = useApi();
  const {isLinked} = useSession();
  return usePagedQuery({
    ...getOrdersQuery(api, filters),
    enabled: isLinked,
    staleTime: 0,
  });
};

/** Polls while the order is open and its screen is focused. */
export const useOrder = orderId => {
  const api = useApi();
  const {isLinked} = useSession();
  const isFocused = useIsFocused();
  return useScreenQuery({
    ...getOrderQuery(api, orderId),
    enabled: isLinked,
    refetchInterval: ({state: {data}}) =>
      isFocused && data && isOpenOrder(data) ? POLL_INTERVAL_MS : false,
    staleTime: 0,
  });
};

export const useDeliveryAddresses = () => {
  const api = useApi();
  const {isLinked} = useSession();
  const {data} = useScreenQuery({
    queryKey: ['orders', 'deliveryAddresses'],
    queryFn: () => fetchDeliveryAddresses(api),
    enabled: isLinked,
  });
  return data?.items ?? [];
};

/** Returns `cacheNewOrder(order)`, which also refreshes what the order outdates. */
export const useCacheNewOrder = () => {
  const queryClient = useQueryClient();
  return useCallback(
    order => {
      queryClient.setQueryData(['order', order.id], order);
      queryClient.invalidateQueries({queryKey: ['orders']});
      queryClient.invalidateQueries({queryKey: ['account']});
    },
    [queryClient],
  );
};
