import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

/**
 * Closes a Modal when its screen loses focus, as on a 401, or it would cover the
 * next screen. A dialog belongs to no screen, and stays open.
 */
const useCloseOnBlur = (isOpen, onClose) => {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [navigation, isOpen, onClose],
  );
};

export default useCloseOnBlur;
