import {
  createAccount,
  createEmail,
  createSession,
} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import {
  fetchLines,
  fetchOrders,
  launchCart,
} from '../support/browser/cartDriver';
import {signIn} from '../support/browser/signInDriver';

const addCouplerAsGuest = async (app, page) => {
  await app.launch({device: {locationPermission: 'granted'}});
  await app.openTab('Catalogue');
  await page.getByRole('searchbox').fill('CPL20-WH');
  await app.getText('CPL20-WH').click();
  await app.getField(/^Quantity/).fill('7');
  await app.tap(/^Add to order/);
};

const submitCart = async (app, accountOptions) => {
  const session = await createSession(await createAccount(accountOptions));
  await launchCart(app, session, await fetchLines(session, {'TE25-100': 1}));
  await app.tap('Submit order');
  return session;
};

test('acceptance check 12: Add to order takes a guest to sign-in', async ({
  app,
  page,
}) => {
  await addCouplerAsGuest(app, page);

  await expect(app.getText('Your trade counter')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a guest signs in, links and orders the item that they chose', async ({
  app,
  page,
}) => {
  const email = createEmail();
  const account = await createAccount();
  await addCouplerAsGuest(app, page);
  await signIn(app, email);
  await app.getField('Account number').fill(account.accountNumber);
  await app.getField('Link code').fill(account.linkCode);
  await app.tap('Link account');

  await app.tap('Current order, 1 line');
  await expect(app.getText('£1.02').first()).toBeVisible();
  await app.getButton(/Leeds Central/).waitFor();
  await app.getField('Your PO reference').fill('J-104');
  await app.tap('Submit order');
  await app.getText('Order submitted').waitFor();

  const orders = await fetchOrders(await createSession(account));
  expect(orders).toMatchObject([
    {status: 'submitted', poRef: 'J-104', total: '1.02'},
  ]);
  await expect(app.getText(`Order ${orders[0].number}`)).toBeVisible();
});

test('an order over the available credit is refused', async ({app}) => {
  const session = await submitCart(app, {creditLimit: 50});

  await expect(
    app.getText('Exceeds available credit – contact your branch'),
  ).toBeVisible();
  expect(await fetchOrders(session)).toEqual([]);
});

test('a delivery offers the address of the previous one', async ({app}) => {
  const session = await createSession(await createAccount());
  const lines = await fetchLines(session, {'SK2G-DP': 2});
  await launchCart(app, session, lines);
  await app.choose('Delivery');
  await app.getField('Site address').fill('4 Mill Lane\nOtley');
  await app.getField('Postcode').fill('ls211aa');
  await app.getField('Site contact phone').fill('07700 900123');
  await app.tap('Submit order');
  await app.getText('Order submitted').waitFor();

  await launchCart(app, session, lines);
  await app.choose('Delivery');
  await app.tap('Use an earlier address');
  await app.choose(/4 Mill Lane, Otley/);

  await expect(app.getField('Postcode')).toHaveValue('LS21 1AA');
});

test('the last order is repeated in 4 taps from Account', async ({app}) => {
  const session = await submitCart(app);
  await app.tap('Done');
  await app.openTab('Account');

  await app.tap(/^Orders/);
  await app.tap(/^Order \d+/);
  await app.tap('Reorder');
  await app.tap('Submit order');
  await app.getText('Order submitted').waitFor();

  expect(await fetchOrders(session)).toHaveLength(2);
});
