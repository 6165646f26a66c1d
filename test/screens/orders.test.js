import {screen} from '@testing-library/react-native';
import {readProducts} from '~services/productCache';
import {
  buildAccount,
  buildOrder,
  buildPage,
  buildProduct,
} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  listRequests,
  openAccountRow,
  press,
  server,
} from '../support/renderApp';

const ORDER = buildOrder();

const openOrders = () => openAccountRow(/^Orders/);

const openOrder = async () => {
  await openOrders();
  await press(/Order 10427/);
};

const getLastOrdersQuery = () => listRequests('get', '/orders').at(-1).params;

beforeEach(() => {
  server.onGet('/account').reply(200, buildAccount());
  server.onGet('/orders/1').reply(200, ORDER);
  server.onGet('/orders').reply(200, buildPage([{...ORDER, lineCount: 1}]));
});

describe('orders', () => {
  it('filters by status', async () => {
    await openOrders();
    await press('Ready', 'radio');

    expect(getLastOrdersQuery().status).toBe('ready');
  });

  it('searches by PO reference', async () => {
    await openOrders();
    await enterText('Search order number or PO', ' J-104 ');
    await advanceTime(500);

    expect(getLastOrdersQuery().search).toBe('J-104');
  });

  it('follows the status of an open order on screen', async () => {
    await openOrder();
    await screen.findByText('Ready to collect');
    server.onGet('/orders/1').reply(200, {...ORDER, status: 'cancelled'});
    await advanceTime(16000);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it("reorders at today's price", async () => {
    server
      .onGet('/products')
      .reply(200, {items: [buildProduct({price: '3.0000'})]});
    await openOrder();
    await press('Reorder');

    expect(await screen.findByText('£3.00 each')).toBeOnTheScreen();
  });

  it("reorders at the device's price when the request fails", async () => {
    server
      .onGet('/products')
      .reply(200, {items: [buildProduct({price: '3.0000'})]});
    await openOrder();
    await advanceTime(5000);
    server.onGet('/products').networkError();
    await press('Reorder');

    expect(await screen.findByText('£3.00 each')).toBeOnTheScreen();
  });

  it('refuses to reorder a product that has no known price', async () => {
    server.onGet('/products').networkError();
    await openOrder();
    await press('Reorder');

    expect(
      await screen.findByText("Couldn't get today's prices"),
    ).toBeOnTheScreen();
  });

  it('keeps the product cache readable after reordering a deleted product', async () => {
    server.onGet('/products').networkError();
    await openOrder();
    server.onGet('/products').reply(200, {items: []});

    await press('Reorder');
    await screen.findByText('10 × Double socket: no longer sold');

    expect(await readProducts('user-1')).toMatchObject({1: {active: false}});
  });

  it('names a line that it could not reorder', async () => {
    server
      .onGet('/products')
      .reply(200, {items: [buildProduct({active: false})]});
    await openOrder();
    await press('Reorder');

    expect(
      await screen.findByText('10 × Double socket: no longer sold'),
    ).toBeOnTheScreen();
  });
});
