import {useContext} from 'react';
import SessionContext from '~context/SessionContext';

/**
 * Returns `user` (null for a guest), `isLinked`, `flushStore`, and the session
 * `manager`, which changes who is signed in.
 */
const useSession = () => {
  const session = useContext(SessionContext);
  return {...session, isLinked: Boolean(session.user?.accountId)};
};

export default useSession;
