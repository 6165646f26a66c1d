import {createAccount, createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, test} from '../support/browser/appDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';
import captureScreen from '../support/browser/captureScreen';
import {
  dropNextOrderResponse,
  fetchLines,
  launchCart,
} from '../support/browser/cartDriver';

const QUANTITIES = {'TE25-100': 1, 'SK2G-DP': 10};
const LONG_NAME =
  'Weatherproof 13A 2 Gang Double Pole Switched Socket with 30mA Type A RCD, Neon Indicators and Lockable Lid IP66 Grey Box';

test('cart', async ({app, page}) => {
  const session = await createSession(await createAccount());
  await launchCart(app, session, await fetchLines(session, QUANTITIES));
  await app.getField('Your PO reference').fill('J-104');
  await captureScreen(page, 'cart');

  await app.setDevice({isOnline: false});
  await captureScreen(page, 'cart-offline');
  await app.setDevice({isOnline: true});

  await app.choose('Delivery');
  await app.tap('Submit order');
  await captureScreen(page, 'cart-delivery-invalid');

  await app.choose('Collection');
  await dropNextOrderResponse(page);
  await app.tap('Submit order');
  await app.getButton('Retry').waitFor();
  await captureScreen(page, 'cart-outcome-unknown');

  await app.tap('Retry');
  await app.getText('Order submitted').waitFor();
  await captureScreen(page, 'order-confirmation');

  await app.tap('Done');
  await app.tap(/^Current order/);
  await captureScreen(page, 'cart-empty');
});

test('cart refusals', async ({app, page}) => {
  const session = await createSession(await createAccount());
  const [line] = await fetchLines(session, {'TE25-100': 9999});
  await page.route('**/products?*', route =>
    route.fulfill({json: {items: [{...line.product, name: LONG_NAME}]}}),
  );
  await launchCart(app, session, [
    {...line, product: {...line.product, price: '120.0000'}},
    {qty: 4, product: {...line.product, id: '999999', name: 'LED Downlight'}},
  ]);
  await app.getText('No longer sold').waitFor();
  await captureScreen(page, 'cart-changed-lines');

  await app.tap('Submit order');
  await captureScreen(page, 'cart-review-changes');

  await app.tap('Confirm and submit');
  await app.getText('Exceeds available credit').waitFor();
  await captureScreen(page, 'cart-over-credit');
});

test('account and orders', async ({app, page}) => {
  await app.launch({session: await createSession(DEMO_ACCOUNT)});
  await app.openTab('Account');
  await app.getText('credit limit').waitFor();
  await captureScreen(page, 'account');

  await app.tap(/^Orders/);
  await app.getButton(/^Order \d+ Ready/).waitFor();
  await captureScreen(page, 'orders');

  await page.getByRole('searchbox').fill('absent');
  await app.getText('No orders match').waitFor();
  await captureScreen(page, 'orders-no-match');
  await app.tap('Show all orders');

  await app.tap(/^Order \d+ Ready/);
  await app.getButton('Reorder').waitFor();
  await captureScreen(page, 'order');

  await app.setDevice({isOnline: false});
  await captureScreen(page, 'order-offline');
  await app.tap(/^Back$/);
  await captureScreen(page, 'orders-offline');
  await app.openTab('Account');
  await captureScreen(page, 'account-offline');

  await app.tap(/^Sign out/);
  await captureScreen(page, 'sign-out');
});

test('new account with a seven-figure limit', async ({app, page}) => {
  const account = await createAccount({creditLimit: 2500000});
  await app.launch({session: await createSession(account)});
  await app.openTab('Account');
  await app.getText('credit limit').waitFor();
  await captureScreen(page, 'account-new');

  await app.tap(/^Orders/);
  await app.getText('No orders yet').waitFor();
  await captureScreen(page, 'orders-empty');
});

test('account loading states', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  await captureLoadingStates({
    app,
    page,
    name: 'account',
    urlPattern: '**/account',
    open: async device => {
      await app.launch({session, device});
      await app.openTab('Account');
    },
  });
});

test('orders loading states', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  await captureLoadingStates({
    app,
    page,
    name: 'orders',
    urlPattern: /\/orders(\?|$)/,
    open: async device => {
      await app.launch({session, device});
      await app.openTab('Account');
      await app.tap(/^Orders/);
    },
  });
});
