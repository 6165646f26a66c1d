import {getOpeningStatus} from '~domain/openingHours';
import useCurrentMinute from './useCurrentMinute';

/** Returns the current getOpeningStatus of `store`, or null without a store. */
const useOpeningStatus = store => {
  const now = useCurrentMinute();
  return store ? getOpeningStatus(store, now) : null;
};

export default useOpeningStatus;
