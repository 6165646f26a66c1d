import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useDispatch} from 'react-redux';
import {cartActions} from '~redux/reducers/cartSlice';
import {createOrder} from '~services/orderService';
import {useCacheNewOrder} from './useOrders';
import useSession from './useSession';

const MUTATION_KEY = ['createOrder'];

// The server gives these before it looks up clientRequestId, so on a retry they
// say nothing about the first attempt.
const isInconclusiveRefusal = ({status, code}) =>
  status === 401 || status === 429 || code === 'account_not_linked';

const isConclusive = (error, isRetry) =>
  error.isRefusal && !(isRetry && isInconclusiveRefusal(error));

/**
 * Sends an order at most once. The request is stored before it is sent, and
 * stays in the cart as `pendingRequest` until the server accepts or refuses it.
 * `onRefused` gets an error only when it is certain that no order exists.
 */
const useOrderRequest = ({onCreated, onRefused}) => {
  const {manager, flushStore} = useSession();
  const dispatch = useDispatch();
  const cacheNewOrder = useCacheNewOrder();

  const releaseCart = error => {
    dispatch(cartActions.submitRefused());
    return onRefused(error);
  };

  const storeRequest = () =>
    flushStore().then(
      () => true,
      () => false,
    );

  const sendRequest = async ({request, isRetry}) => {
    if (!isRetry && !(await storeRequest())) {
      return releaseCart(
        new Error('Not sent. Free up some storage on this phone first.'),
      );
    }
    let order;
    try {
      order = await createOrder(manager.api, request);
    } catch (error) {
      return isConclusive(error, isRetry) ? releaseCart(error) : undefined;
    }
    dispatch(cartActions.submitSucceeded());
    cacheNewOrder(order);
    return onCreated(order);
  };

  const {mutate} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendRequest,
  });

  return {
    // Also true for a request that an earlier instance of the screen sent.
    isSending: useIsMutating({mutationKey: MUTATION_KEY}) > 0,
    startRequest: request => {
      dispatch(cartActions.submitStarted(request));
      mutate({request, isRetry: false});
    },
    retryRequest: request => mutate({request, isRetry: true}),
  };
};

export default useOrderRequest;
