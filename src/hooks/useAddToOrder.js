import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {MAX_CART_LINES} from '~domain/cart';
import {describeOmissions} from '~domain/lineMerge';
import formatCount from '~utils/formatCount';
import {useCartActions} from './useCart';
import useDialog from './useDialog';
import useSession from './useSession';
import useToast from './useToast';

const describeAddition = accepted =>
  accepted.length === 1
    ? `Added ${accepted[0].qty} × ${accepted[0].product.name}`
    : `Added ${formatCount(accepted.length, 'line')} to your order`;

/**
 * Returns `addToOrder(lines, {hasToast})`, which adds `{product, qty}` lines to
 * the cart, tells the user what was left out, and returns the accepted lines.
 * A guest is sent to sign-in, which adds the lines when it completes.
 */
const useAddToOrder = () => {
  const navigation = useNavigation();
  const {user} = useSession();
  const {addLines} = useCartActions();
  const {showToast} = useToast();
  const {showConfirmation, showMessage} = useDialog();

  return useCallback(
    (lines, {hasToast = true} = {}) => {
      if (!user) {
        navigation.navigate('SignIn', {
          pendingLines: lines,
          shouldReturn: true,
        });
        return [];
      }

      const openCart = () => navigation.navigate('Cart', {}, {pop: true});
      const {isLocked, accepted, omissions} = addLines(lines);
      if (isLocked) {
        showConfirmation({
          title: 'Finish your last order first',
          message:
            "We haven't heard whether it reached the branch, so nothing can be added yet.",
          confirmLabel: 'View order',
        }).then(isConfirmed => isConfirmed && openCart());
      } else if (omissions.length > 0) {
        showMessage({
          title:
            accepted.length > 0
              ? `Added ${formatCount(accepted.length, 'line')}, but left out`
              : 'Not added',
          message: describeOmissions(omissions, MAX_CART_LINES),
        });
      } else if (hasToast) {
        showToast({
          message: describeAddition(accepted),
          actionLabel: 'View order',
          onAction: openCart,
        });
      }
      return accepted;
    },
    [user, navigation, addLines, showConfirmation, showMessage, showToast],
  );
};

export default useAddToOrder;
