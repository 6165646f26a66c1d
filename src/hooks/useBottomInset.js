import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useIsInsideTabs from './useIsInsideTabs';

/** Returns the bottom safe-area inset, or 0 where the tab bar covers it. */
const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useIsInsideTabs() ? 0 : bottom;
};

export default useBottomInset;
