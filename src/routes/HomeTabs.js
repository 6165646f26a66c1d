import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import TabBar from '~components/Navigation/TabBar';
import useUserChangeCount from '~hooks/useUserChangeCount';
import {accountScreens} from './accountScreens';
import {billingScreens} from './billingScreens';
import {branchScreens} from './branchScreens';
import {catalogueScreens} from './catalogueScreens';
import {listScreens} from './listScreens';
import renderScreens from './renderScreens';
import {scanScreens} from './scanScreens';
import {toolkitScreens} from './toolkitScreens';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

/** The first of `screens` is the tab's root. Branches open inside every tab. */
const createTab = (title, icon, screens) => {
  const TabStack = () => (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {renderScreens(Stack, {...screens, ...branchScreens})}
    </Stack.Navigator>
  );
  return {
    name: `${title}Tab`,
    options: {title, icon},
    component: TabStack,
  };
};

const TABS = [
  createTab('Toolkit', Calculator, toolkitScreens),
  createTab('Catalogue', LayoutGrid, catalogueScreens),
  createTab('Scan', ScanBarcode, scanScreens),
  createTab('Lists', ClipboardList, listScreens),
  createTab('Account', CircleUserRound, {...accountScreens, ...billingScreens}),
];

const renderTabBar = props => <TabBar {...props} />;

const HomeTabs = () => {
  const userChangeCount = useUserChangeCount();
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {TABS.map(({name, options, component}) => (
        <Tabs.Screen
          key={name}
          name={name}
          // A new key closes the lists and orders that the previous user left open.
          navigationKey={String(userChangeCount)}
          options={options}
          component={component}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default HomeTabs;
