import {createEmail, readSignInCode} from '../support/browser/apiDriver';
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
