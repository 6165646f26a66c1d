import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {EMPTY_FULFILMENT} from '~domain/fulfilment';
import {getDataKey} from '~utils/storageKeys';
import {
  buildAccount,
  buildCataloguePage,
  buildError,
  buildOrder,
  buildProduct,
  buildStore,
  buildUser,
} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  listRequests,
  openTab,
  press,
  renderApp,
  server,
  storeSlice,
} from '../support/renderApp';

const USER = buildUser();
const SOCKET = buildProduct({id: '1', name: 'Double socket', price: '2.8600'});
const COUPLER = buildProduct({id: '2', name: 'Coupler', price: '0.1450'});
const CREDIT_MESSAGE = 'Exceeds available credit – contact your branch';
let serverProducts;

const getOrderRequests = () =>
  listRequests('post', '/orders').map(({data}) => JSON.parse(data));

const openCart = async device => {
  await storeSlice(USER, 'cart', {
    lines: [
      {product: SOCKET, qty: 10},
      {product: COUPLER, qty: 7},
    ],
    form: {...EMPTY_FULFILMENT, storeId: '1'},
  });
  const app = await renderApp({user: USER, device});
  await press(/Current order/);
  return app;
};

const submitWithChangedProducts = async (code, products) => {
  server.onPost('/orders').replyOnce(409, buildError(code));
  server.onPost('/orders').reply(201, buildOrder());
  await openCart();
  serverProducts = products;
  await press('Submit order');
};

beforeEach(() => {
  serverProducts = [SOCKET, COUPLER];
  server.onGet('/account').reply(200, buildAccount());
  server.onGet('/stores').reply(200, {items: [buildStore()]});
  server.onGet('/products').reply(() => [200, {items: serverProducts}]);
});

describe('editing the cart', () => {
  it('shows 7 × £0.145 as £1.02', async () => {
    await openCart();

    expect(screen.getByText('£1.02')).toBeOnTheScreen();
  });

  it('updates the subtotal from a typed quantity', async () => {
    await openCart();
    await enterText('Quantity of Double socket', '100');

    expect(screen.getByText('£287.02')).toBeOnTheScreen();
  });

  it('restores the quantity when the typed one passes 9999', async () => {
    await openCart();
    await enterText('Quantity of Double socket', '1000');
    await enterText('Quantity of Double socket', '10000');

    expect(screen.getByText('Enter 1 to 9999')).toBeOnTheScreen();
    expect(screen.getByText('£29.62')).toBeOnTheScreen();
  });

  it('restores a removed line on Undo', async () => {
    await openCart();
    await press('Remove Double socket');
    await press('Undo');

    expect(
      screen.getByLabelText('Quantity of Double socket'),
    ).toHaveDisplayValue('10');
  });

  it('re-renders only the stepped line', async () => {
    await openCart();
    await advanceTime(1000);
    const getCouplerProps = () =>
      screen.getByLabelText('Quantity of Coupler').props;
    const initialProps = getCouplerProps();
    await press('Increase quantity of Double socket');

    expect(getCouplerProps()).toBe(initialProps);
  });
});

describe('opening the cart', () => {
  it('hides the toast of the previous screen', async () => {
    server.onGet('/catalogue').reply(200, buildCataloguePage([SOCKET]));
    await renderApp({user: USER});
    await openTab('Catalogue');
    await press('Add Double socket to order');
    await press(/Current order/);

    expect(screen.queryByText('View order')).toBeNull();
  });
});

describe('the collection branch', () => {
  it('becomes the branch of a user who has none', async () => {
    await openCart();
    await press(/^Leeds Central/);
    await press(/^Leeds Central/, 'radio');
    await press('Back');
    await openTab('Catalogue');

    expect(
      screen.getByText('Your prices, ex VAT · Leeds Central'),
    ).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  it('stores clientRequestId before sending it', async () => {
    let storedCart;
    server.onPost('/orders').reply(async () => {
      storedCart = await AsyncStorage.getItem(getDataKey('user-1', 'cart'));
      return [201, buildOrder()];
    });
    await openCart();
    await press('Submit order');
    await screen.findByText('Order 10427');

    expect(storedCart).toContain(getOrderRequests()[0].clientRequestId);
  });

  it('names the collection branch beside the subtotal', async () => {
    await openCart();

    expect(
      await screen.findByText('Collect from Leeds Central'),
    ).toBeOnTheScreen();
  });

  it('names the delivery postcode beside the subtotal', async () => {
    await openCart();
    await press('Delivery', 'radio');
    await enterText('Postcode', 'ls18 5ab ');

    expect(screen.getByText('Deliver to LS18 5AB')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await openCart({isOnline: false});

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Submit order'})).toBeDisabled();
  });

  it('shows a credit refusal', async () => {
    server
      .onPost('/orders')
      .reply(403, buildError('credit_exceeded', CREDIT_MESSAGE));
    await openCart();
    await press('Submit order');

    expect(await screen.findByText(CREDIT_MESSAGE)).toBeOnTheScreen();
  });

  it('clears a refusal when the lines are edited', async () => {
    server
      .onPost('/orders')
      .reply(403, buildError('credit_exceeded', CREDIT_MESSAGE));
    await openCart();
    await press('Submit order');
    await screen.findByText(CREDIT_MESSAGE);
    await press('Decrease quantity of Double socket');

    expect(screen.queryByText(CREDIT_MESSAGE)).toBeNull();
  });

  it("shows a 422 beside the field's input", async () => {
    server
      .onPost('/orders')
      .reply(422, buildError('invalid', 'Check the form', {poRef: 'Too long'}));
    await openCart();
    await press('Submit order');

    expect(await screen.findByText('Too long')).toBeOnTheScreen();
  });

  it('shows a changed price instead of ordering', async () => {
    await submitWithChangedProducts('prices_changed', [
      {...SOCKET, price: '3.1000'},
      COUPLER,
    ]);

    expect(
      await screen.findByText('Was £2.86, now £3.10 each'),
    ).toBeOnTheScreen();
    expect(getOrderRequests()).toHaveLength(1);
  });

  it('orders at the new price once confirmed', async () => {
    await submitWithChangedProducts('prices_changed', [
      {...SOCKET, price: '3.1000'},
      COUPLER,
    ]);
    await press('Confirm and submit');
    await screen.findByText('Order 10427');

    expect(getOrderRequests()[1].lines[0].unitPrice).toBe('3.1000');
  });

  it('leaves out a withdrawn product once confirmed', async () => {
    await submitWithChangedProducts('product_withdrawn', [
      {...SOCKET, active: false},
      COUPLER,
    ]);
    await press('Confirm and submit');
    await screen.findByText('Order 10427');

    expect(getOrderRequests()[1].lines).toEqual([
      {productId: '2', qty: 7, unitPrice: '0.1450'},
    ]);
  });

  it('repeats the same request after a 503', async () => {
    server.onPost('/orders').replyOnce(503, buildError('busy'));
    server.onPost('/orders').reply(201, buildOrder());
    await openCart();
    await press('Submit order');
    await press('Retry');
    await screen.findByText('Order 10427');

    const [firstRequest, secondRequest] = getOrderRequests();
    expect(secondRequest).toEqual(firstRequest);
  });

  it.each([
    [429, 'too_many_attempts'],
    [409, 'account_not_linked'],
  ])('stays locked when a retry gets %i %s', async (status, code) => {
    server.onPost('/orders').timeoutOnce();
    server.onPost('/orders').reply(status, buildError(code));
    await openCart();
    await press('Submit order');
    await press('Retry');
    await advanceTime(1000);

    expect(screen.getByText(/haven't heard/)).toBeOnTheScreen();
  });

  it('unlocks when the first attempt finds the account unlinked', async () => {
    server.onPost('/orders').reply(409, buildError('account_not_linked'));
    await openCart();
    await press('Submit order');
    await screen.findByText('Link account to order');

    expect(screen.queryByText(/haven't heard/)).toBeNull();
  });
});
