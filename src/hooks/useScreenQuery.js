import {useFocusEffect} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import useStableCallback from './useStableCallback';

export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
};

/** Screens stay mounted, so a stale query is refetched when one regains focus. */
const useRefetchOnFocus = queryKey => {
  const queryClient = useQueryClient();

  useFocusEffect(
    useStableCallback(() => {
      queryClient.refetchQueries(
        {queryKey, exact: true, stale: true, type: 'active'},
        {cancelRefetch: false},
      );
    }),
  );
};

/** useQuery for data that a screen shows. */
export const useScreenQuery = options => {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
};

/**
 * useInfiniteQuery for a route that returns `{items, nextCursor}`. `queryFn`
 * receives the cursor as `pageParam`. Returns `{query, items}`.
 */
export const usePagedQuery = options => {
  useRefetchOnFocus(options.queryKey);
  const query = useInfiniteQuery({...CURSOR_PAGING, ...options});
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return {query, items};
};
