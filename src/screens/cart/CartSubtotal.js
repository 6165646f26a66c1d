import OrderSubtotal from '~containers/OrderSubtotal';
import {calculateSubtotal} from '~domain/money';
import {useCartSelector} from '~hooks/useCart';

const CartSubtotal = () => (
  <OrderSubtotal
    label="Subtotal"
    qualifier="estimate, ex VAT"
    amount={useCartSelector(cart => calculateSubtotal(cart.lines))}
  />
);

export default CartSubtotal;
