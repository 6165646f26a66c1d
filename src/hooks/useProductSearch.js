import {keepPreviousData} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchCataloguePage} from '~services/catalogueService';
import withFallbackData from '~utils/withFallbackData';
import useApi from './useApi';
import useDeviceProducts from './useDeviceProducts';
import useIsOnline from './useIsOnline';
import useRefetchWhen from './useRefetchWhen';
import {usePagedQuery} from './useScreenQuery';
import useUserBranch from './useUserBranch';

/**
 * The branch is not in the query key, so that the cached pages still show
 * offline in another town. Each page records whose stock it holds instead.
 */
const useCataloguePages = filters => {
  const api = useApi();
  const isOnline = useIsOnline();
  const storeId = useUserBranch()?.id ?? null;

  const {query, items} = usePagedQuery({
    queryKey: ['catalogue', filters],
    queryFn: async ({pageParam: cursor, signal}) => ({
      ...(await fetchCataloguePage(api, {...filters, storeId, cursor}, signal)),
      storeId,
    }),
    // Offline, the previous results would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });

  const hasOtherStock =
    query.data?.pages.some(page => page.storeId !== storeId) ?? false;
  useRefetchWhen(query, hasOtherStock);

  const products = useMemo(
    () =>
      hasOtherStock ? items.map(item => ({...item, stockQty: null})) : items,
    [hasOtherStock, items],
  );
  return {query, products};
};

/**
 * Returns the `products` that match, and their `query` for a QueryList. If the
 * request fails and no page is cached, the device's products are searched
 * and `isFromDevice` is true. That search cannot apply the two filters.
 */
const useProductSearch = ({
  search,
  categoryId = null,
  isBoughtBefore = false,
}) => {
  const filters = {search, categoryId, isBoughtBefore};
  const {query, products} = useCataloguePages(filters);
  const deviceProducts = useDeviceProducts();

  const hasNoResponse = !query.data && (query.isPaused || query.isError);
  const isFilterOnly = !search && (categoryId !== null || isBoughtBefore);
  const deviceMatches =
    hasNoResponse && !isFilterOnly ? deviceProducts.findBySearch(search) : [];

  if (deviceMatches.length === 0) {
    const correctedSearch = query.data?.pages[0].correctedSearch ?? null;
    return {query, products, correctedSearch, isFromDevice: false};
  }
  const saveTimes = deviceMatches.map(match => match.savedAt).filter(Boolean);
  const savedAt = saveTimes.length > 0 ? Math.min(...saveTimes) : 0;
  return {
    query: withFallbackData(query, deviceMatches, savedAt),
    products: deviceMatches,
    correctedSearch: null,
    isFromDevice: true,
  };
};

export default useProductSearch;
