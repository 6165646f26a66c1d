import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import useSignIn from './useSignIn';
import useToast from './useToast';

/**
 * Verifies and resends the sign-in code of `email`. `onCodeInvalidated` is
 * called when the entered code is refused or replaced by a new one.
 */
const useCodeVerification = (email, onCodeInvalidated) => {
  const {requestCode, verifyCode} = useSignIn();
  const {showToast} = useToast();
  const [error, setError] = useState(null);

  const verification = useMutation({
    mutationFn: code => verifyCode({email, code}),
    onError: failure => {
      setError(failure);
      // After any other failure the code is still valid.
      if (failure.fields?.code) {
        onCodeInvalidated();
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      onCodeInvalidated();
      setError(null);
      showToast({message: "We've sent a new code"});
    },
    onError: setError,
  });

  const codeError = error?.fields?.code;

  return {
    codeError,
    formError: codeError ? null : error?.message,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    submitCode: code => verification.mutate(code),
    resendCode: () => resend.mutate(),
    clearError: () => setError(null),
  };
};

export default useCodeVerification;
