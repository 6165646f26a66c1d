import {useMemo} from 'react';
import {findUserBranch, sortBranches} from '~domain/branches';
import {fetchStores} from '~services/storeService';
import useApi from './useApi';
import {useLocation} from './useLocation';
import {useDevicePreference} from './usePreference';
import {useScreenQuery} from './useScreenQuery';

const STORES_STALE_TIME_MS = 10 * 60 * 1000;

/**
 * Returns the `branches` as sortBranches orders them, and the `userBranch`:
 * the one set by `chooseBranch(storeId)`, else the nearest, else null.
 */
const useBranches = () => {
  const api = useApi();
  const {position} = useLocation();
  const [chosenStoreId, chooseBranch] = useDevicePreference('storeId', null);
  const query = useScreenQuery({
    queryKey: ['stores'],
    queryFn: () => fetchStores(api),
    meta: {isPublic: true, isEssential: true},
    staleTime: STORES_STALE_TIME_MS,
  });

  const branches = useMemo(
    () => sortBranches(query.data ?? [], position),
    [query.data, position],
  );
  const userBranch = findUserBranch(branches, chosenStoreId);
  return {query, branches, userBranch, chosenStoreId, chooseBranch};
};

export default useBranches;
