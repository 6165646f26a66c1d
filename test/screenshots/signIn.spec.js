import {
  callApi,
  createAccount,
  createEmail,
  createSession,
  readSignInCode,
} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import captureScreen from '../support/browser/captureScreen';

test('sign-in', async ({app, page}) => {
  const email = createEmail();
  await app.launch();
  await app.openTab('Account');
  await captureScreen(page, 'account-guest');

  await app.tap('Sign in');
  await captureScreen(page, 'sign-in-welcome');

  await app.tap('Sign in');
  await app.tap('Send code');
  await captureScreen(page, 'sign-in-email-invalid');

  await app.getField('Email address').fill(email);
  await app.tap('Send code');
  await app.getField('6-digit code').fill('123');
  await captureScreen(page, 'sign-in-code');

  await app.getField('6-digit code').fill('000000');
  await app.getText("That code isn't right").waitFor();
  await captureScreen(page, 'sign-in-code-refused');

  await app.getField('6-digit code').fill(await readSignInCode(email));
  await app.getField('Account number').fill('555000');
  await app.getField('Link code').fill('WRONG');
  await app.tap('Link account');
  await expect(
    app.getText('Account number or code not recognised'),
  ).toBeVisible();
  await captureScreen(page, 'sign-in-link-refused');

  await app.tap('Not now');
  await captureScreen(page, 'account-not-linked');
});

test('the cart of a guest, and of a user with no link', async ({app, page}) => {
  await app.launch();
  await app.tap(/^Current order/);
  await captureScreen(page, 'cart-guest');

  await app.launch({session: await createSession()});
  await app.openTab('Catalogue');
  await app.addFirstResult('order');
  await app.tap('View order');
  await captureScreen(page, 'cart-not-linked');
});

test('an unlink while Orders is open', async ({app, page}) => {
  await app.launch({session: await createSession(await createAccount())});
  await app.openTab('Account');
  await page.route(/\/orders\?.*status=/, route =>
    route.fulfill({
      status: 409,
      json: {code: 'account_not_linked', message: 'Not linked', fields: {}},
    }),
  );
  await page.route('**/auth/user', route => route.abort());
  await app.tap(/^Orders/);
  await app.choose('Submitted');
  await app.getButton('Link account').waitFor();
  await captureScreen(page, 'orders-not-linked');
});

test('a revoked session', async ({app, page}) => {
  const session = await createSession(await createAccount());
  await app.launch({session});
  await app.openTab('Account');
  await app.tap('Delete my sign-in');
  await captureScreen(page, 'delete-sign-in');
  await app.tap('Cancel');

  await callApi('DELETE', '/auth/session', {token: session.token});
  await app.tap(/^Orders/);
  await app.getText("You've been signed out").waitFor();
  await captureScreen(page, 'sign-in-expired');

  await app.tap('Close');
  await captureScreen(page, 'orders-guest');
});
