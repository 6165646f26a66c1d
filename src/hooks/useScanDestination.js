import useAddToList from './useAddToList';
import useAddToOrder from './useAddToOrder';
import {useCartActions, useCartSelector} from './useCart';
import useListActions from './useListActions';
import {useList} from './useLists';

const useOrderDestination = () => {
  const lines = useCartSelector(cart => cart.lines);
  const isLocked = useCartSelector(cart => Boolean(cart.pendingRequest));
  const addToOrder = useAddToOrder();
  const {setQuantity, removeLine} = useCartActions();
  return {
    isLocked,
    getQuantity: productId =>
      lines.find(line => line.product.id === productId)?.qty ?? 0,
    addLine: line => addToOrder([line], {hasToast: false}).length > 0,
    setQuantity,
    removeLine,
  };
};

const useListDestination = listId => {
  const lines = useList(listId)?.lines ?? [];
  const {setQuantity, removeLine} = useListActions();
  const addToList = useAddToList();
  return {
    isLocked: false,
    getQuantity: productId =>
      lines.find(line => line.productId === productId)?.qty ?? 0,
    addLine: line => addToList(listId, [line]).accepted.length > 0,
    setQuantity: (productId, qty) => setQuantity(listId, productId, qty),
    removeLine: productId => removeLine(listId, productId),
  };
};

/**
 * Returns one interface to the list `listId`, or to the current order if it is
 * null. `addLine` returns false, after telling the user why, if it is refused.
 */
const useScanDestination = listId => {
  const orderDestination = useOrderDestination();
  const listDestination = useListDestination(listId);
  return listId ? listDestination : orderDestination;
};

export default useScanDestination;
