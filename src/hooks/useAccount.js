import {fetchAccount} from '~services/accountService';
import useApi from './useApi';
import {useScreenQuery} from './useScreenQuery';
import useSession from './useSession';

const useAccount = () => {
  const api = useApi();
  const {isLinked} = useSession();
  return useScreenQuery({
    queryKey: ['account'],
    queryFn: () => fetchAccount(api),
    enabled: isLinked,
    meta: {isEssential: true},
    staleTime: 0,
  });
};

export default useAccount;
