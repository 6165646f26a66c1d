import {useNavigation} from '@react-navigation/native';
import {nanoid} from '@reduxjs/toolkit';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {buildOrderRequest, isChangedLine} from '~domain/cart';
import {getFulfilmentErrors, validateFulfilment} from '~domain/fulfilment';
import {cartActions} from '~redux/reducers/cartSlice';
import {useCartActions, useCartSelector} from './useCart';
import useCartRefresh from './useCartRefresh';
import useOrderConfirmation from './useOrderConfirmation';
import useOrderRequest from './useOrderRequest';
import useToast from './useToast';

const CHANGED_PRODUCT_CODES = ['prices_changed', 'product_withdrawn'];

/** Takes the cart from Submit, through any review of changes, to an order. */
const useCheckout = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {getCart} = useCartActions();
  const refreshCart = useCartRefresh();
  const showOrderConfirmation = useOrderConfirmation();
  const {showToast} = useToast();
  const [fieldErrors, setFieldErrors] = useState({});
  const [refusal, setRefusal] = useState(null);
  const [isReviewing, setIsReviewing] = useState(false);

  // A refusal describes the lines that were sent, so editing them clears it.
  const refusalMessage = useCartSelector(cart =>
    cart.lines === refusal?.lines ? refusal.message : null,
  );

  const hasChangedLines = () => getCart().lines.some(isChangedLine);

  const handleRefused = async error => {
    if (CHANGED_PRODUCT_CODES.includes(error.code)) {
      // If this fails, the refusal's own message is shown instead.
      await refreshCart().catch(() => {});
    }
    if (!navigation.isFocused()) {
      showToast({message: `Order not placed. ${error.message}`});
    } else if (hasChangedLines()) {
      setIsReviewing(true);
    } else {
      setFieldErrors(getFulfilmentErrors(error.fields ?? {}));
      setRefusal({message: error.message, lines: getCart().lines});
    }
  };

  const {isSending, startRequest, retryRequest} = useOrderRequest({
    onCreated: showOrderConfirmation,
    onRefused: handleRefused,
  });

  const submitOrder = () => {
    const {lines, form, pendingRequest} = getCart();
    if (pendingRequest || lines.length === 0) {
      return;
    }
    Keyboard.dismiss();
    const {fields, errors} = validateFulfilment(form);
    setFieldErrors(errors ?? {});
    setRefusal(null);
    if (errors) {
      return;
    }
    if (hasChangedLines()) {
      setIsReviewing(true);
    } else {
      startRequest(buildOrderRequest(nanoid(), fields, lines));
    }
  };

  const confirmChanges = () => {
    const productIds = getCart().lines.map(line => line.product.id);
    dispatch(cartActions.pricesAccepted(productIds));
    dispatch(cartActions.withdrawnLinesRemoved());
    setIsReviewing(false);
    submitOrder();
  };

  return {
    fieldErrors,
    setFieldErrors,
    refusalMessage,
    isSending,
    isReviewing,
    submitOrder,
    confirmChanges,
    retryOrder: () => retryRequest(getCart().pendingRequest),
    closeReview: () => setIsReviewing(false),
  };
};

export default useCheckout;
