import {Keyboard} from 'react-native';
import Button from '~components/Common/Button';
import TextField from '~components/Common/TextField';
import SignInStepLayout from '~containers/layouts/SignInStepLayout';
import {emailFormSchema} from '~domain/signIn';
import useForm from '~hooks/useForm';
import useSession from '~hooks/useSession';
import useSignIn from '~hooks/useSignIn';

const EmailScreen = ({navigation}) => {
  const {expiredEmail} = useSession();
  const {requestCode} = useSignIn();
  const {getFieldProps, submitForm, formError, isSubmitting} = useForm({
    schema: emailFormSchema,
    initialValues: {email: expiredEmail ?? ''},
    onSubmit: async ({email}) => {
      // The next screen avoids only a keyboard that opens after it mounts.
      Keyboard.dismiss();
      await requestCode(email);
      navigation.navigate('Code', {email});
    },
  });

  return (
    <SignInStepLayout
      title="Sign in"
      instructions="Enter your email address and we'll send you a 6-digit code. New to Ferrule? This sets you up too."
      error={formError}
      action={
        <Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
      }>
      <TextField
        label="Email address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
        {...getFieldProps('email')}
      />
    </SignInStepLayout>
  );
};

export default EmailScreen;
