import {createNativeStackNavigator} from '@react-navigation/native-stack';
import useSignInCompletion from '~hooks/useSignInCompletion';
import CodeScreen from '~screens/signIn/CodeScreen';
import EmailScreen from '~screens/signIn/EmailScreen';
import LinkAccountScreen from '~screens/signIn/LinkAccountScreen';
import WelcomeScreen from '~screens/signIn/WelcomeScreen';
import renderScreens from './renderScreens';

const Stack = createNativeStackNavigator();

const GUEST_SCREENS = {
  Welcome: WelcomeScreen,
  Email: EmailScreen,
  Code: CodeScreen,
};
const LINK_SCREENS = {LinkAccount: LinkAccountScreen};

const SignInStack = ({route}) => {
  const isLinkStep = useSignInCompletion(route.params ?? {});
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {renderScreens(Stack, isLinkStep ? LINK_SCREENS : GUEST_SCREENS)}
    </Stack.Navigator>
  );
};

export default SignInStack;
