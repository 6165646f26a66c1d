import {useRef} from 'react';
import Button from '~components/Common/Button';
import TextField from '~components/Common/TextField';
import SignInStepLayout from '~containers/layouts/SignInStepLayout';
import {linkFormSchema} from '~domain/signIn';
import useForm from '~hooks/useForm';
import useSignIn from '~hooks/useSignIn';

const LinkAccountScreen = ({navigation}) => {
  const {linkTradeAccount} = useSignIn();
  const linkCodeRef = useRef(null);
  const {getFieldProps, submitForm, formError, isSubmitting} = useForm({
    schema: linkFormSchema,
    initialValues: {accountNumber: '', linkCode: ''},
    onSubmit: linkTradeAccount,
  });

  return (
    <SignInStepLayout
      title="Link your trade account"
      instructions="You only do this once. It gives you your account prices, ordering and statements."
      error={formError}
      action={
        <Button
          label="Link account"
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <TextField
        label="Account number"
        hint="It's on your invoices and statements."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => linkCodeRef.current?.focus()}
        {...getFieldProps('accountNumber')}
      />
      <TextField
        ref={linkCodeRef}
        label="Link code"
        hint="Your branch can give you this."
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
        {...getFieldProps('linkCode')}
      />
      <Button
        label="Not now"
        variant="plain"
        onPress={() => navigation.goBack()}
      />
    </SignInStepLayout>
  );
};

export default LinkAccountScreen;
