export const buildUser = overrides => ({
  id: '1',
  email: 'contractor@example.com',
  displayName: 'contractor',
  accountId: '1',
  linkedAt: '2027-01-04T09:00:00+00:00',
  ...overrides,
});

export const buildAccount = overrides => ({
  id: '1',
  accountNumber: '100482',
  name: 'Calder Electrical Ltd',
  balance: '1842.60',
  creditLimit: '5000.00',
  availableCredit: '3041.00',
  heldByOrders: '116.40',
  overdue: '0.00',
  currency: 'GBP',
  updatedAt: '2027-01-04T09:00:00+00:00',
  readyOrderCount: 0,
  ...overrides,
});

export const buildProduct = overrides => ({
  id: '1',
  code: 'SK2G-DP',
  name: 'Double socket',
  unit: 'each',
  price: '2.8600',
  listPrice: '4.1000',
  imageUrl: null,
  barcodes: [],
  active: true,
  stockQty: null,
  ...overrides,
});

export const buildStore = overrides => ({
  id: '1',
  code: 'LDS',
  name: 'Leeds Central',
  addressLines: ['Unit 4', 'Foundry Way'],
  town: 'Leeds',
  postcode: 'LS10 1AB',
  phone: '0113 496 0000',
  lat: 53.7869,
  lng: -1.5382,
  hours: [1, 2, 3, 4, 5].map(day => ({day, open: '07:00', close: '17:00'})),
  hoursExceptions: [],
  ...overrides,
});

export const buildOrder = overrides => ({
  id: '1',
  number: '10427',
  status: 'submitted',
  fulfilment: 'collection',
  storeId: '1',
  storeName: 'Leeds Central',
  deliveryAddress: null,
  poRef: 'J-104',
  notes: '',
  subtotal: '28.60',
  vat: null,
  total: '28.60',
  sourceQuoteId: null,
  createdAt: '2027-01-04T07:42:00+00:00',
  submittedAt: '2027-01-04T07:42:00+00:00',
  lines: [
    {
      productId: '1',
      code: 'SK2G-DP',
      name: 'Double socket',
      unit: 'each',
      qty: 10,
      unitPrice: '2.8600',
      lineTotal: '28.60',
    },
  ],
  timeline: [{status: 'submitted', occurredAt: '2027-01-04T07:42:00+00:00'}],
  ...overrides,
});

export const buildList = overrides => ({
  id: 'list-1',
  name: 'Kitchen',
  revision: '1',
  updatedAt: '2027-01-04T09:00:00+00:00',
  lines: [{productId: '1', qty: 2, sort: 0}],
  ...overrides,
});

export const buildPage = (items, overrides) => ({
  items,
  nextCursor: null,
  ...overrides,
});

export const buildCataloguePage = (items, overrides) =>
  buildPage(items, {correctedSearch: null, ...overrides});

export const buildError = (code, message = code, fields = {}) => ({
  code,
  message,
  fields,
});
