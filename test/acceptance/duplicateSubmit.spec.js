import {createAccount, createSession} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import {
  dropNextOrderResponse,
  fetchLines,
  fetchOrders,
  launchCart,
} from '../support/browser/cartDriver';

const IDLE_PERIOD_MS = 1500;
let session;

const submitAndLoseResponse = async (app, page) => {
  await dropNextOrderResponse(page);
  await app.tap('Submit order');
  await app.getButton('Retry').waitFor();
};

const retryAndFetchOrders = async app => {
  await app.tap('Retry');
  await app.getText('Order submitted').waitFor();
  return fetchOrders(session);
};

const submitAndGoOffline = async (app, page) => {
  await page.route(
    '**/orders',
    async route => {
      await app.setDevice({isOnline: false});
      await route.abort();
    },
    {times: 1},
  );
  await app.tap('Submit order');
  await app.getButton('Retry').waitFor();
};

test.beforeEach(async ({app}) => {
  session = await createSession(await createAccount());
  await launchCart(app, session, await fetchLines(session, {'SK2G-DP': 10}));
});

test('acceptance check 9: a retry after going offline makes one order', async ({
  app,
  page,
}) => {
  await submitAndGoOffline(app, page);
  await app.setDevice({isOnline: true});

  expect(await retryAndFetchOrders(app)).toHaveLength(1);
});

test('acceptance check 9: a retry after a lost response makes one order', async ({
  app,
  page,
}) => {
  await submitAndLoseResponse(app, page);

  expect(await retryAndFetchOrders(app)).toHaveLength(1);
});

test('acceptance check 9: a retry after a relaunch makes one order', async ({
  app,
  page,
}) => {
  await submitAndLoseResponse(app, page);
  await app.relaunch();
  await app.tap(/^Current order/);

  expect(await retryAndFetchOrders(app)).toHaveLength(1);
});

test('acceptance check 9: the cart cannot be edited before the retry', async ({
  app,
  page,
}) => {
  await submitAndLoseResponse(app, page);
  await expect(app.getButton(/^Increase quantity/)).toBeDisabled();
  await expect(app.getField('Your PO reference')).not.toBeEditable();
  await app.tap(/^Back$/);
  await app.openTab('Catalogue');
  await app.addFirstResult('order');
  await app.tap('View order');

  expect(await retryAndFetchOrders(app)).toMatchObject([{lineCount: 1}]);
});

test('an order is not sent on reconnect', async ({app, page}) => {
  await submitAndGoOffline(app, page);
  await app.setDevice({isOnline: true});
  await page.waitForTimeout(IDLE_PERIOD_MS);

  expect(await fetchOrders(session)).toEqual([]);
});
