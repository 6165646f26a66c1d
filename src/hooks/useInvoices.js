import {fetchInvoice, fetchInvoices} from '~services/invoiceService';
import useApi from './useApi';
import {usePagedQuery, useScreenQuery} from './useScreenQuery';
import useSession from './useSession';

/** Returns `{query, items}`, newest first. */
export const useInvoices = search => {
  const api = useApi();
  const {isLinked} = useSession();
  return usePagedQuery({
    queryKey: ['invoices', {search}],
    queryFn: ({pageParam}) => fetchInvoices(api, {search, cursor: pageParam}),
    enabled: isLinked,
    meta: {isTransient: Boolean(search)},
  });
};

export const useInvoice = invoiceId => {
  const api = useApi();
  const {isLinked} = useSession();
  return useScreenQuery({
    queryKey: ['invoices', invoiceId],
    queryFn: () => fetchInvoice(api, invoiceId),
    enabled: isLinked,
  });
};
