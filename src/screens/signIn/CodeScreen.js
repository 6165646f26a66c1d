import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import Button from '~components/Common/Button';
import CodeInput from '~components/SignIn/CodeInput';
import SignInStepLayout from '~containers/layouts/SignInStepLayout';
import {SIGN_IN_CODE_LENGTH} from '~domain/signIn';
import useSignIn from '~hooks/useSignIn';
import useToast from '~hooks/useToast';

const CodeScreen = ({route}) => {
  const {email} = route.params;
  const {requestCode, verifyCode} = useSignIn();
  const {showToast} = useToast();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const clearCode = () => {
    inputRef.current?.clear();
    setCode('');
  };

  const verification = useMutation({
    mutationFn: enteredCode => verifyCode({email, code: enteredCode}),
    onError: failure => {
      setError(failure);
      // Full cells take no more digits. After any other failure the code is still good.
      if (failure.fields?.code) {
        clearCode();
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => {
      clearCode();
      setError(null);
      showToast({message: "We've sent a new code"});
    },
    onError: setError,
  });

  const handleChangeText = text => {
    setCode(text);
    setError(null);
  };

  const codeError = error?.fields?.code;
  return (
    <SignInStepLayout
      title="Check your email"
      instructions={`We've sent a code to ${email}. It lasts 10 minutes.`}
      error={codeError ? null : error?.message}
      action={
        <Button
          label="Continue"
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }>
      <CodeInput
        ref={inputRef}
        error={codeError}
        onChangeText={handleChangeText}
        onFilled={enteredCode => verification.mutate(enteredCode)}
      />
      <Button
        label="Send a new code"
        variant="plain"
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </SignInStepLayout>
  );
};

export default CodeScreen;
