/** @returns {Promise<import('./apiTypes').InvoicePage>} */
export const fetchInvoices = (api, {search, cursor}) =>
  api.get('/invoices', {
    params: {search: search || undefined, cursor},
    schemaName: 'InvoicePage',
  });

/** @returns {Promise<import('./apiTypes').Invoice>} */
export const fetchInvoice = (api, invoiceId) =>
  api.get(`/invoices/${invoiceId}`, {schemaName: 'Invoice'});
