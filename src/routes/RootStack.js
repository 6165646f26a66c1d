import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo} from 'react';
import BackgroundTasks from '~containers/BackgroundTasks';
import useAdapters from '~hooks/useAdapters';
import useColors from '~hooks/useColors';
import useSession from '~hooks/useSession';
import {orderingScreens} from './accountScreens';
import {billingRootScreens} from './billingScreens';
import {productScreens} from './catalogueScreens';
import HomeTabs from './HomeTabs';
import {listRootScreens} from './listScreens';
import renderScreens from './renderScreens';
import {scanRootScreens} from './scanScreens';
import SignInStack from './SignInStack';

const Stack = createNativeStackNavigator();

/** The tabs, and the screens that cover the tab bar. */
const ROOT_SCREENS = {
  Home: HomeTabs,
  SignIn: SignInStack,
  ...productScreens,
  ...orderingScreens,
  ...scanRootScreens,
  ...listRootScreens,
  ...billingRootScreens,
};

const RootStack = () => {
  const {splash} = useAdapters();
  const {expiredEmail} = useSession();
  const {background} = useColors();
  const navigationRef = useNavigationContainerRef();

  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  useEffect(() => {
    if (expiredEmail && navigationRef.isReady()) {
      navigationRef.navigate('SignIn', {shouldReturn: true});
    }
  }, [expiredEmail, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => splash.hideSplash()}>
      <BackgroundTasks />
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {renderScreens(Stack, ROOT_SCREENS)}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
