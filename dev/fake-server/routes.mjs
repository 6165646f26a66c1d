import * as trade from './fixtures/account.mjs';
import * as catalogue from './fixtures/catalogue.mjs';

/** `invalidField` is the field that the route's 422 names. */
const buildRoute = (request, body, options) => {
  const [method, path] = request.split(' ');
  return {
    method,
    path,
    status: 200,
    contentType: 'application/json',
    body,
    ...options,
  };
};

const buildPage = (items, fields) => ({items, nextCursor: null, ...fields});

const buildCsvRoute = (request, header, row) =>
  buildRoute(request, `${header}\r\n${row}\r\n`, {
    contentType: 'text/csv',
    headers: {'X-Row-Count': '1'},
  });

const {socket, products, productDetails} = catalogue;
const {invoice} = trade;

/** The first match answers; `{name}` in a path matches any one segment. */
export const ROUTES = [
  buildRoute('GET /health', {status: 'ok'}),

  buildRoute('POST /auth/code', undefined, {
    status: 202,
    invalidField: 'email',
  }),
  buildRoute(
    'POST /auth/session',
    {token: 'fake-token', user: trade.user},
    {invalidField: 'code'},
  ),
  buildRoute('DELETE /auth/session', undefined, {status: 204}),
  buildRoute('GET /auth/user', trade.user),
  buildRoute('DELETE /auth/user', undefined, {status: 204}),
  buildRoute('POST /account/link', trade.user, {invalidField: 'linkCode'}),
  buildRoute('GET /account', trade.account),

  buildRoute('GET /categories', {items: catalogue.categories}),
  buildRoute('GET /catalogue', buildPage(products, {correctedSearch: null})),
  buildRoute('GET /products', {items: products}),
  ...products.flatMap(product =>
    [product.code, ...product.barcodes].map(code =>
      buildRoute(`GET /products/barcode/${code}`, {items: [product]}),
    ),
  ),
  buildRoute('GET /products/barcode/{code}', {items: []}),
  ...productDetails.map(detail =>
    buildRoute(`GET /products/${detail.id}`, detail),
  ),
  buildRoute('GET /cables', {items: [catalogue.cableOffer]}),
  buildRoute('GET /stores', {items: [catalogue.store]}),
  buildRoute('POST /stores/availability', {
    items: [{storeId: '1', inStockLineCount: 1, unknownLineCount: 0}],
  }),

  buildRoute('GET /lists', {items: [trade.list]}),
  buildRoute(
    'PUT /lists',
    {items: [trade.list], refusals: []},
    {invalidField: 'edits.0'},
  ),

  buildRoute('POST /orders', trade.order, {status: 201, invalidField: 'poRef'}),
  buildRoute('GET /orders', buildPage([trade.orderSummary])),
  buildRoute('GET /orders/delivery-addresses', {
    items: [trade.deliveryAddress],
  }),
  buildRoute('GET /orders/{id}', trade.order),

  buildRoute('GET /quotes', buildPage([trade.quoteSummary], {openCount: 1})),
  buildRoute('GET /quotes/{id}', trade.quote),
  buildRoute(
    'POST /quotes/{id}/accept',
    {...trade.order, sourceQuoteId: trade.quote.id},
    {status: 201, invalidField: 'poRef'},
  ),
  buildRoute('POST /quotes/{id}/decline', {...trade.quote, status: 'declined'}),

  buildRoute('GET /invoices', buildPage([trade.invoiceSummary])),
  buildRoute('GET /invoices/{id}', invoice),
  buildRoute('GET /statements/latest', trade.statement),
  buildRoute('GET /statements/{id}/pdf', trade.statementPdf, {
    contentType: 'application/pdf',
  }),
  buildCsvRoute(
    'GET /exports/catalogue',
    'code,name,unit,price,barcode',
    [
      socket.code,
      socket.name,
      socket.unit,
      socket.price,
      ...socket.barcodes,
    ].join(),
  ),
  buildCsvRoute(
    'GET /exports/invoices',
    'number,date,net,vat,gross',
    [
      invoice.number,
      invoice.date,
      invoice.net,
      invoice.vat,
      invoice.gross,
    ].join(),
  ),
];

export const matchesPath = (template, path) =>
  new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(path);
