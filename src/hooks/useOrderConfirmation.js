import {useNavigation} from '@react-navigation/native';
import useToast from './useToast';

/** Returns `showOrderConfirmation(order)`: a screen, or a toast if the user has left. */
const useOrderConfirmation = () => {
  const navigation = useNavigation();
  const {showToast} = useToast();

  return order => {
    if (navigation.isFocused()) {
      navigation.replace('OrderConfirmation', {order});
    } else {
      showToast({message: `Order ${order.number} submitted`});
    }
  };
};

export default useOrderConfirmation;
