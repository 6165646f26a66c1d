import {createAccount, createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';
import {
  importInvoice,
  importQuote,
  openAccountRow,
} from '../support/browser/billingDriver';
import {fetchOrders} from '../support/browser/cartDriver';

const openNewQuote = async (app, options) => {
  const account = await createAccount();
  const session = await createSession(account);
  const number = await importQuote(account, options);
  await openAccountRow(app, session, 'Quotations');
  await app.tap(number);
  return {session, number};
};

const acceptQuote = async app => {
  await app.tap(/^Accept$/);
  await app.getButton(/Leeds Central/).waitFor();
  await app.tap('Accept and order');
};

const generateNovemberExport = async (app, account) => {
  await openAccountRow(app, await createSession(account), 'Exports');
  await app.getField('From').fill('1/11/26');
  await app.getField('To').fill('30 Nov 2026');
  await app.tap('Generate');
};

test('acceptance check 10: accepting a quote makes an order that links to it', async ({
  app,
}) => {
  const {session, number} = await openNewQuote(app);

  await acceptQuote(app);
  await app.tap('Track order');
  await app.tap('View quotation');

  await expect(app.getText(`Quotation ${number}`)).toBeVisible();
  await expect(app.getText('Accepted', {exact: true})).toBeVisible();
  const orders = await fetchOrders(session);
  expect(orders).toMatchObject([{status: 'submitted', total: '183.60'}]);
  await expect(app.getButton(`Order ${orders[0].number}`)).toBeVisible();
});

test("acceptance check 10: an expired quote's Accept is disabled", async ({
  app,
}) => {
  await openNewQuote(app, {validDayCount: -2});

  await expect(app.getButton(/^Accept$/)).toBeDisabled();
});

test('an acceptance whose response is lost shows its one order', async ({
  app,
  page,
}) => {
  const {session} = await openNewQuote(app);
  await page.route('**/quotes/*/accept', async route => {
    await route.fetch();
    await route.abort();
  });

  await acceptQuote(app);

  await expect(app.getText('Quotation accepted')).toBeVisible();
  expect(await fetchOrders(session)).toHaveLength(1);
});

test('acceptance check 11: three invoices are shared as a header and three rows', async ({
  app,
}) => {
  const account = await createAccount();
  const numbers = [];
  for (const date of ['01/11/2026', '15/11/2026', '30/11/2026', '01/12/2026']) {
    numbers.push(await importInvoice(account, {date}));
  }

  await generateNovemberExport(app, account);

  await expect(app.getText('Exported 3 rows')).toBeVisible();
  const [share] = await app.getShares();
  expect(share.mimeType).toBe('text/csv');
  expect(share.content.split('\r\n')).toEqual([
    '\uFEFFnumber,date,net,vat,gross',
    `${numbers[0]},2026-11-01,100.00,20.00,120.00`,
    `${numbers[1]},2026-11-15,100.00,20.00,120.00`,
    `${numbers[2]},2026-11-30,100.00,20.00,120.00`,
    '',
  ]);
});

test('a range without invoices is nothing to export', async ({app}) => {
  await generateNovemberExport(app, await createAccount());

  await expect(app.getText('Nothing to export')).toBeVisible();
  expect(await app.getShares()).toEqual([]);
});

test('the statement is shared as a PDF', async ({app}) => {
  await openAccountRow(app, await createSession(DEMO_ACCOUNT), 'Statement');

  await app.tap('Share PDF');

  await expect.poll(app.getShares).toHaveLength(1);
  const [{content}] = await app.getShares();
  expect(Buffer.from(content).toString('ascii', 0, 5)).toBe('%PDF-');
});
