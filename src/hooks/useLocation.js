import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import useAdapters from './useAdapters';

const LOCATION_KEY = ['location'];
const POSITION_STALE_TIME_MS = 5 * 60 * 1000;
const UNKNOWN_LOCATION = {position: null, failureReason: null};

const readLocation = (geolocation, canPrompt) =>
  geolocation.getPosition({canPrompt}).then(
    position => ({position, failureReason: null}),
    error => ({position: null, failureReason: error.reason}),
  );

/**
 * Returns the last `{position, failureReason}` at once, and updates it in the
 * background. It never shows the permission prompt.
 */
export const useLocation = () => {
  const {geolocation} = useAdapters();
  const {data} = useQuery({
    queryKey: LOCATION_KEY,
    queryFn: async ({client}) => {
      const location = await readLocation(geolocation, false);
      const lastLocation = client.getQueryData(LOCATION_KEY);
      // A phone that gets no fix indoors is still near its last position.
      return location.failureReason === 'timeout' && lastLocation?.position
        ? lastLocation
        : location;
    },
    meta: {isPublic: true, isEssential: true},
    networkMode: 'always',
    // Stale without a position, so that a return from Settings tries again.
    staleTime: query =>
      query.state.data?.position ? POSITION_STALE_TIME_MS : 0,
  });
  return data ?? UNKNOWN_LOCATION;
};

/** Returns `requestLocation()`, which may prompt and updates useLocation. */
export const useLocationRequest = () => {
  const {geolocation, settings} = useAdapters();
  const queryClient = useQueryClient();
  const {mutate, isPending, isIdle} = useMutation({
    mutationFn: () => readLocation(geolocation, true),
    onSuccess: async location => {
      // A read that began before the prompt would overwrite its result.
      await queryClient.cancelQueries({queryKey: LOCATION_KEY});
      queryClient.setQueryData(LOCATION_KEY, location);
    },
  });
  const openSettings = async () => {
    await settings.openSettings();
    await queryClient.invalidateQueries({queryKey: LOCATION_KEY});
  };
  return {
    requestLocation: mutate,
    openSettings,
    isRequestSettled: !isIdle && !isPending,
  };
};
