import {useQuery} from '@tanstack/react-query';
import {getAvailabilityBadge} from '~domain/stock';
import {fetchAvailability} from '~services/storeService';
import useApi from './useApi';
import useDebouncedValue from './useDebouncedValue';

const DEBOUNCE_MS = 400;

/**
 * Returns `getBadge(storeId)`: how many of the `{productId, qty}` lines that
 * branch can supply, or null until the response for these exact lines arrives.
 */
const useAvailability = lines => {
  const api = useApi();
  const requestLines = lines.map(({productId, qty}) => ({productId, qty}));
  const linesKey = JSON.stringify(requestLines);
  const isSettled = useDebouncedValue(linesKey, DEBOUNCE_MS) === linesKey;

  const {data} = useQuery({
    queryKey: ['availability', linesKey],
    queryFn: ({signal}) => fetchAvailability(api, requestLines, signal),
    enabled: isSettled && lines.length > 0,
    gcTime: 0,
    meta: {isTransient: true},
  });

  return storeId => {
    const availability = data?.find(item => item.storeId === storeId);
    return availability
      ? getAvailabilityBadge(availability, lines.length)
      : null;
  };
};

export default useAvailability;
