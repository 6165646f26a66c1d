import {createAccount, createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, test} from '../support/browser/appDriver';
import {
  importInvoice,
  importQuote,
  importRows,
  openAccountRow,
} from '../support/browser/billingDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';
import captureScreen from '../support/browser/captureScreen';
import {pickOption} from '../support/browser/toolkitDriver';

const LONG_TITLE =
  'Refurbishment of the east wing, second and third floors, with emergency lighting and fire alarm';

const openDemoRow = async (app, rowName) =>
  openAccountRow(app, await createSession(DEMO_ACCOUNT), rowName);

test('quotations', async ({app, page}) => {
  await openDemoRow(app, 'Quotations');
  await app.getButton('Q-5248').waitFor();
  await captureScreen(page, 'quotes');
  for (const [number, name] of [
    ['Q-5226', 'accepted'],
    ['Q-5164', 'expired'],
    ['Q-5102', 'declined'],
    ['Q-5203', 'open'],
  ]) {
    await app.tap(number);
    await app.getButton('Copy to list').waitFor();
    await captureScreen(page, `quote-${name}`);
    await app.tap(/^Back$/);
  }
  await app.tap('Q-5203');
  await app.tap('Decline');
  await captureScreen(page, 'quote-decline');
  await app.tap('Cancel');
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'quote-offline');
  await app.setDevice({isOnline: true});
  await app.tap(/^Accept$/);
  await app.getButton(/Leeds Central/).waitFor();
  await captureScreen(page, 'quote-accept');
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'quote-accept-offline');
  await app.tap(/^Back$/);
  await app.tap(/^Back$/);
  await captureScreen(page, 'quotes-offline');
});

test('refused acceptances of a seven-figure quote', async ({app, page}) => {
  const account = await createAccount();
  const columns = {title: LONG_TITLE, qty: 9999, unit_price: '123.4567'};
  const number = await importQuote(account, columns);
  await openAccountRow(app, await createSession(account), 'Quotations');
  await app.getButton(number).waitFor();
  await captureScreen(page, 'quotes-long');
  await app.tap(number);
  await app.getButton('Copy to list').waitFor();
  await captureScreen(page, 'quote-long');
  await app.tap(/^Accept$/);
  await app.getButton(/Leeds Central/).waitFor();
  await app.tap('Accept and order');
  await app.getText('Exceeds available credit').waitFor();
  await captureScreen(page, 'quote-accept-over-credit');
  await importQuote(account, {number});
  await app.tap('Accept and order');
  await app.getText('The total has changed').waitFor();
  await captureScreen(page, 'quote-accept-changed');
  await importQuote(account, {number, validDayCount: -2});
  await app.tap('Accept and order');
  await app.getText('no longer open').waitFor();
  await captureScreen(page, 'quote-accept-closed');
});

test('invoices', async ({app, page}) => {
  await openDemoRow(app, 'Invoices');
  await app.getButton(/^INV-/).first().waitFor();
  await captureScreen(page, 'invoices');
  await app.getButton(/^INV-/).first().click();
  await app.getText('Total, inc VAT').waitFor();
  await captureScreen(page, 'invoice');
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'invoice-offline');
  await app.tap(/^Back$/);
  await captureScreen(page, 'invoices-offline');
  await app.setDevice({isOnline: true});
  await page.getByRole('searchbox').fill('CN-');
  await app.getButton(/^INV-/).first().waitFor({state: 'detached'});
  await app.tap('CN-3021');
  await app.getText('Total, inc VAT').waitFor();
  await captureScreen(page, 'credit-note');
  await app.tap(/^Back$/);
  await page.getByRole('searchbox').fill('absent');
  await app.getText('No invoices match').waitFor();
  await captureScreen(page, 'invoices-no-match');
});

test('statement', async ({app, page}) => {
  await openDemoRow(app, 'Statement');
  await app.getText('Opening balance').waitFor();
  await captureScreen(page, 'statement');
  await page.route('**/pdf', route => route.abort());
  await app.tap('Share PDF');
  await app.getText("Couldn't connect").waitFor();
  await captureScreen(page, 'statement-share-error');
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'statement-offline');
});

test('seven-figure invoice and statement', async ({app, page}) => {
  const account = await createAccount();
  const number = await importInvoice(account, {
    date: '16/11/2026',
    po_ref: LONG_TITLE,
    net: '1234567.50',
    vat: '246913.50',
  });
  await importRows('statements', [
    {
      account_number: account.accountNumber,
      period_start: '15/11/2026',
      period_end: '14/12/2026',
      opening: '-3000000',
      closing: '-1518519',
      date: '16/11/2026',
      type: 'invoice',
      ref: number,
      amount: '1481481',
    },
  ]);
  await openAccountRow(app, await createSession(account), 'Statement');
  await app.getButton(number).waitFor();
  await captureScreen(page, 'statement-long');
  await app.tap(number);
  await app.getText('Total, inc VAT').waitFor();
  await captureScreen(page, 'invoice-long');
});

test('exports', async ({app, page}) => {
  await openDemoRow(app, 'Exports');
  await captureScreen(page, 'exports');
  await app.tap(/^Format, /);
  await captureScreen(page, 'exports-formats');
  await app.tap('Close');
  await pickOption(page, 'Format', /^Sage 50/);
  await app.getField('To').fill('31/02/2027');
  await app.tap('Generate');
  await captureScreen(page, 'exports-invalid');
  await app.choose('Catalogue');
  await app.tap('Generate');
  await app.getText('Exported').waitFor();
  await captureScreen(page, 'exports-catalogue');
  await page.route('**/exports/catalogue?*', () => {});
  await app.tap('Generate');
  await captureScreen(page, 'exports-progress');
  await app.getText("Couldn't connect").waitFor();
  await captureScreen(page, 'exports-error');
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'exports-offline');
});

test('new account', async ({app, page}) => {
  const session = await createSession(await createAccount());
  for (const [rowName, name] of [
    ['Quotations', 'quotes'],
    ['Invoices', 'invoices'],
    ['Statement', 'statement'],
  ]) {
    await openAccountRow(app, session, rowName);
    await app.getText(/^No \w+ yet/).waitFor();
    await captureScreen(page, `${name}-empty`);
  }
  await openAccountRow(app, session, 'Exports');
  await app.tap('Generate');
  await app.getText('Nothing to export').waitFor();
  await captureScreen(page, 'exports-nothing');
});

for (const [rowName, name, urlPattern] of [
  ['Quotations', 'quotes', /\/quotes(\?|$)/],
  ['Invoices', 'invoices', /\/invoices(\?|$)/],
  ['Statement', 'statement', '**/statements/latest'],
]) {
  test(`${name} loading states`, async ({app, page}) => {
    const session = await createSession(DEMO_ACCOUNT);
    const open = device => openAccountRow(app, session, rowName, device);
    await captureLoadingStates({app, page, name, urlPattern, open});
  });
}
