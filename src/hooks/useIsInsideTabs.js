import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';

const useIsInsideTabs = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

export default useIsInsideTabs;
