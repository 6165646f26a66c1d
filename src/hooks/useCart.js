import {useMemo} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {isChangedLine, MAX_CART_LINES} from '~domain/cart';
import {mergeLines} from '~domain/lineMerge';
import {cartActions} from '~redux/reducers/cartSlice';

/** Returns `selector(cart)`, and re-renders only when that value changes. */
export const useCartSelector = selector =>
  useSelector(state => selector(state.cart));

export const useCartProductIds = () =>
  useSelector(
    ({cart}) => cart.lines.map(line => line.product.id),
    shallowEqual,
  );

/** Returns the lines whose price has changed or whose product is withdrawn. */
export const useChangedCartLines = () =>
  useSelector(({cart}) => cart.lines.filter(isChangedLine), shallowEqual);

/** Returns the `{product, qty}` line of `productId`, or undefined. */
export const useCartLine = productId =>
  useCartSelector(cart =>
    cart.lines.find(line => line.product.id === productId),
  );

/** Returns stable cart edits. They show nothing to the user. */
export const useCartActions = () => {
  const store = useStore();
  return useMemo(() => {
    const getCart = () => store.getState().cart;
    return {
      getCart,
      /** Returns `{accepted, omissions}` as mergeLines does, and `isLocked`. */
      addLines: additions => {
        const {lines, pendingRequest} = getCart();
        if (pendingRequest) {
          return {isLocked: true, accepted: [], omissions: []};
        }
        store.dispatch(cartActions.linesAdded(additions));
        return mergeLines(lines, additions, MAX_CART_LINES);
      },
      setQuantity: (productId, qty) =>
        store.dispatch(cartActions.quantityChanged({productId, qty})),
      /** Returns a function that undoes the removal. */
      removeLine: productId => {
        const {lines} = getCart();
        const index = lines.findIndex(line => line.product.id === productId);
        store.dispatch(cartActions.lineRemoved(productId));
        return () =>
          store.dispatch(cartActions.lineRestored({line: lines[index], index}));
      },
      changeForm: changes => store.dispatch(cartActions.formChanged(changes)),
      emptyCart: () => store.dispatch(cartActions.cartEmptied()),
    };
  }, [store]);
};
