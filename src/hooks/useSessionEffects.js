import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchUser} from '~services/authService';
import useDialog from './useDialog';
import useSession from './useSession';

/** Applies server-side changes to the user, and reports a storage failure once. */
const useSessionEffects = () => {
  const {user, manager, hasStorageFailed} = useSession();
  const {showMessage} = useDialog();

  const {data: serverUser} = useQuery({
    queryKey: ['user'],
    queryFn: () => fetchUser(manager.api),
    enabled: Boolean(user),
    meta: {isTransient: true},
  });

  useEffect(() => {
    if (serverUser) {
      manager.updateUser(serverUser);
    }
  }, [serverUser, manager]);

  useEffect(() => {
    if (hasStorageFailed) {
      showMessage({
        title: "Couldn't save to this phone",
        message:
          'Free up some storage before you close Ferrule, or your latest changes will be lost.',
      });
    }
  }, [hasStorageFailed, showMessage]);
};

export default useSessionEffects;
