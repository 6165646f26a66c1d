import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

/** useSelector that holds its value while another screen covers this one. */
const useFocusedSelector = (selector, isEqual = Object.is) => {
  const isFocused = useIsFocused();
  return useSelector(
    selector,
    (previous, next) => !isFocused || isEqual(previous, next),
  );
};

export default useFocusedSelector;
