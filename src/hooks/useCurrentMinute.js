import {useSyncExternalStore} from 'react';

const MINUTE_MS = 60000;
// Polled, because a timer set for the next minute is late after the app sleeps.
const POLL_INTERVAL_MS = 5000;

const subscribe = listener => {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};

const getSnapshot = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** Returns the timestamp of the current minute, and re-renders as it changes. */
const useCurrentMinute = () => useSyncExternalStore(subscribe, getSnapshot);

export default useCurrentMinute;
