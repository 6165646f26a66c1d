import {useNavigation} from '@react-navigation/native';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import OfflineActionNotice from '~components/Common/OfflineActionNotice';
import useIsKeyboardVisible from '~hooks/useIsKeyboardVisible';
import useIsOnline from '~hooks/useIsOnline';
import useSession from '~hooks/useSession';
import CartSubtotal from './CartSubtotal';

const CartFooter = ({checkout, isLocked}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {isLinked} = useSession();
  const {refusalMessage, isSending, submitOrder, retryOrder} = checkout;
  const needsRetry = isLocked && !isSending;

  const action = isLinked ? (
    <Button
      label={needsRetry ? 'Retry' : 'Submit order'}
      disabled={!isOnline}
      isBusy={isSending}
      onPress={needsRetry ? retryOrder : submitOrder}
    />
  ) : (
    <Button
      label="Link account to order"
      onPress={() => navigation.navigate('SignIn', {shouldReturn: true})}
    />
  );

  // Above the keyboard, a small phone has room for the field and the action only.
  if (isKeyboardVisible) {
    return action;
  }
  return (
    <>
      <CartSubtotal />
      {Boolean(refusalMessage) && <Notice message={refusalMessage} />}
      {needsRetry && (
        <Notice
          tone="warning"
          message="We haven't heard if this order arrived. Retry is safe: it can't be placed twice."
        />
      )}
      {!isOnline && <OfflineActionNotice />}
      {action}
    </>
  );
};

export default CartFooter;
