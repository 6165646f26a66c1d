import AccountScreen from '~screens/account/AccountScreen';
import CartScreen from '~screens/cart/CartScreen';
import OrderConfirmationScreen from '~screens/cart/OrderConfirmationScreen';
import OrderScreen from '~screens/orders/OrderScreen';
import OrdersScreen from '~screens/orders/OrdersScreen';

export const accountScreens = {
  Account: AccountScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,
};

export const orderingScreens = {
  Cart: CartScreen,
  OrderConfirmation: OrderConfirmationScreen,
};
