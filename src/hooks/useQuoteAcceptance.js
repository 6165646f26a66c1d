import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {
  EMPTY_FULFILMENT,
  getFulfilmentErrors,
  omitEditedErrors,
  validateFulfilment,
} from '~domain/fulfilment';
import {acceptQuote} from '~services/quoteService';
import useApi from './useApi';
import useOrderConfirmation from './useOrderConfirmation';
import {useCacheNewOrder} from './useOrders';
import {useUserPreference} from './usePreference';
import useToast from './useToast';

const UNKNOWN_OUTCOME_MESSAGE =
  "We haven't heard if this order arrived. Try again: it can't be placed twice.";

const describeFailure = error =>
  error.isRefusal ? error.message : UNKNOWN_OUTCOME_MESSAGE;

/** Holds the form that accepts a quote. It is stored, so leaving loses nothing. */
const useQuoteAcceptance = quoteId => {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const cacheNewOrder = useCacheNewOrder();
  const showOrderConfirmation = useOrderConfirmation();
  const {showToast} = useToast();
  const [drafts, setDrafts] = useUserPreference('quoteDrafts', {});
  const [errors, setErrors] = useState({});
  const {[quoteId]: form = EMPTY_FULFILMENT, ...otherDrafts} = drafts;

  const handleAccepted = order => {
    cacheNewOrder(order);
    showOrderConfirmation(order);
    setDrafts(otherDrafts);
    queryClient.setQueryData(['quotes', quoteId], quote => ({
      ...quote,
      status: 'accepted',
      orderId: order.id,
      orderNumber: order.number,
    }));
  };

  const handleFailed = error => {
    setErrors(getFulfilmentErrors(error.fields));
    if (!navigation.isFocused()) {
      showToast({message: describeFailure(error)});
    }
  };

  const mutation = useMutation({
    mutationFn: acceptance => acceptQuote(api, quoteId, acceptance),
    onSuccess: handleAccepted,
    onError: handleFailed,
    // After a failure too: the quote may have changed, or the response been lost.
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: ['quotes']});
    },
  });

  const changeForm = changes => {
    setDrafts({...otherDrafts, [quoteId]: {...form, ...changes}});
    setErrors(omitEditedErrors(errors, changes));
  };

  /** The server refuses the order unless `total` is still the quote's total. */
  const submitForm = total => {
    Keyboard.dismiss();
    const result = validateFulfilment(form);
    setErrors(result.errors ?? {});
    if (!result.errors) {
      mutation.mutate({...result.fields, total});
    }
  };

  return {
    form,
    errors,
    changeForm,
    submitForm,
    isSubmitting: mutation.isPending,
    failureMessage: mutation.error && describeFailure(mutation.error),
  };
};

export default useQuoteAcceptance;
