import {useNavigation} from '@react-navigation/native';
import useAddToOrder from './useAddToOrder';
import {useCartActions} from './useCart';
import useCurrentLines from './useCurrentLines';

/** Adds a past order's lines at today's prices, and opens the cart. */
const useReorder = () => {
  const navigation = useNavigation();
  const currentLines = useCurrentLines();
  const addToOrder = useAddToOrder();
  const {getCart, changeForm} = useCartActions();

  const addLines = (order, lines) => {
    const wasCartEmpty = getCart().lines.length === 0;
    if (addToOrder(lines, {hasToast: false}).length === 0) {
      return;
    }
    if (wasCartEmpty) {
      const {fulfilment, storeId, deliveryAddress} = order;
      changeForm({fulfilment, ...(deliveryAddress ?? {storeId})});
    }
    navigation.navigate('Cart');
  };

  return {
    isReordering: currentLines.isPending,
    startReorder: order =>
      currentLines.mutate(order.lines, {
        onSuccess: lines => addLines(order, lines),
      }),
  };
};

export default useReorder;
