import {useRef, useState} from 'react';
import Button from '~components/Common/Button';
import CodeInput from '~components/SignIn/CodeInput';
import SignInStepLayout from '~containers/layouts/SignInStepLayout';
import {SIGN_IN_CODE_LENGTH} from '~domain/signIn';
import useCodeVerification from '~hooks/useCodeVerification';

const CodeScreen = ({route}) => {
  const {email} = route.params;
  const inputRef = useRef(null);
  const [code, setCode] = useState('');

  const clearCode = () => {
    inputRef.current?.clear();
    setCode('');
  };

  // A full input takes no more digits, so an invalid code is cleared.
  const verification = useCodeVerification(email, clearCode);

  const handleChangeText = text => {
    setCode(text);
    verification.clearError();
  };

  return (
    <SignInStepLayout
      title="Check your email"
      instructions={`We've sent a code to ${email}. It lasts 10 minutes.`}
      error={verification.formError}
      action={
        <Button
          label="Continue"
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verification.isVerifying}
          onPress={() => verification.submitCode(code)}
        />
      }>
      <CodeInput
        ref={inputRef}
        error={verification.codeError}
        onChangeText={handleChangeText}
        onFilled={verification.submitCode}
      />
      <Button
        label="Send a new code"
        variant="plain"
        isBusy={verification.isResending}
        onPress={verification.resendCode}
      />
    </SignInStepLayout>
  );
};

export default CodeScreen;
