import {useCallback, useLayoutEffect, useRef} from 'react';

/** Returns a function of fixed identity that calls the latest `callback`. */
const useStableCallback = callback => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
};

export default useStableCallback;
