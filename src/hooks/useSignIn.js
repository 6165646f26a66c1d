import {linkAccount} from '~services/accountService';
import {createSession, requestSignInCode} from '~services/authService';
import useSession from './useSession';

/** Returns the three steps of sign-in. Each rejects with a displayable error. */
const useSignIn = () => {
  const {manager} = useSession();
  const {api} = manager;

  const verifyCode = async credentials => {
    const session = await createSession(api, credentials);
    await manager.startSession(session).catch(() => {
      throw new Error(
        "Couldn't save your sign-in on this phone. Send a new code and try again.",
      );
    });
  };

  return {
    requestCode: email => requestSignInCode(api, email),
    verifyCode,
    linkTradeAccount: async form =>
      manager.updateUser(await linkAccount(api, form)),
  };
};

export default useSignIn;
