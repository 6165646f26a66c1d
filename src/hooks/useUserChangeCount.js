import {useState} from 'react';
import useSession from './useSession';

/**
 * Counts the sign-ins that replaced one user with another. A guest's first
 * sign-in, and the same user's return after a 401, do not count.
 */
const useUserChangeCount = () => {
  const userId = useSession().user?.id;
  const [{lastUserId, count}, setState] = useState({
    lastUserId: userId,
    count: 0,
  });
  if (userId && userId !== lastUserId) {
    setState({lastUserId: userId, count: lastUserId ? count + 1 : count});
  }
  return count;
};

export default useUserChangeCount;
