import OrderSubtotal from '~containers/OrderSubtotal';
import {describeDestination} from '~domain/fulfilment';
import {calculateSubtotal} from '~domain/money';
import useBranches from '~hooks/useBranches';
import {useCartSelector} from '~hooks/useCart';

/** Names the destination, which is kept from the last order and may be off screen. */
const CartSubtotal = () => {
  const {branches} = useBranches();
  return (
    <OrderSubtotal
      label="Subtotal"
      qualifier="estimate, ex VAT"
      amount={useCartSelector(cart => calculateSubtotal(cart.lines))}
      destination={useCartSelector(cart =>
        describeDestination(cart.form, branches),
      )}
    />
  );
};

export default CartSubtotal;
