import {useEffect} from 'react';

/** Refetches `query` while `isOutdated`, unless its last fetch failed. */
const useRefetchWhen = ({fetchStatus, isError, refetch}, isOutdated) => {
  useEffect(() => {
    if (isOutdated && fetchStatus === 'idle' && !isError) {
      refetch();
    }
  }, [isOutdated, fetchStatus, isError, refetch]);
};

export default useRefetchWhen;
