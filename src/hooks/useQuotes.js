import {useMutation, useQueryClient} from '@tanstack/react-query';
import {declineQuote, fetchQuote, fetchQuotes} from '~services/quoteService';
import useApi from './useApi';
import useDialog from './useDialog';
import {usePagedQuery, useScreenQuery} from './useScreenQuery';
import useSession from './useSession';
import useToast from './useToast';

/** Returns `{query, items}`, newest first. A null `status` lists them all. */
export const useQuotes = (status = null) => {
  const api = useApi();
  const {isLinked} = useSession();
  return usePagedQuery({
    queryKey: ['quotes', {status}],
    queryFn: ({pageParam}) => fetchQuotes(api, {status, cursor: pageParam}),
    enabled: isLinked,
    staleTime: 0,
  });
};

export const useQuote = quoteId => {
  const api = useApi();
  const {isLinked} = useSession();
  return useScreenQuery({
    queryKey: ['quotes', quoteId],
    queryFn: () => fetchQuote(api, quoteId),
    enabled: isLinked,
    staleTime: 0,
  });
};

/** Returns `confirmDecline()`, which asks first, and `isDeclining`. */
export const useQuoteDecline = quote => {
  const api = useApi();
  const queryClient = useQueryClient();
  const {showConfirmation, showMessage} = useDialog();
  const {showToast} = useToast();

  const {mutate, isPending} = useMutation({
    mutationFn: () => declineQuote(api, quote.id),
    onSuccess: declinedQuote => {
      queryClient.setQueryData(['quotes', quote.id], declinedQuote);
      showToast({message: `Quotation ${quote.number} declined`});
    },
    onError: ({message}) => {
      showMessage({title: "Couldn't decline this quotation", message});
    },
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: ['quotes']});
    },
  });

  const confirmDecline = async () => {
    const isConfirmed = await showConfirmation({
      title: `Decline ${quote.number}?`,
      message: "You won't be able to accept these prices afterwards.",
      confirmLabel: 'Decline quotation',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  };

  return {confirmDecline, isDeclining: isPending};
};
