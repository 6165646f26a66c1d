import {useEffect} from 'react';
import {Keyboard} from 'react-native';

/**
 * Calls the stable `listener` once the keyboard has opened. iOS reports a scroll
 * view's new height at once, but limits scrolling by the old one until then.
 */
const useKeyboardDidShow = listener => {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', listener);
    return () => subscription.remove();
  }, [listener]);
};

export default useKeyboardDidShow;
