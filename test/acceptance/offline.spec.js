import {
  callApi,
  createAccount,
  createSession,
} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';
import {fetchOrders} from '../support/browser/cartDriver';
import {
  createList,
  fetchLists,
  openList,
  sendEdits,
  SOCKET_QUANTITY,
  TAPE_QUANTITY,
  waitForStorage,
} from '../support/browser/listDriver';

const DAY_MS = 24 * 60 * 60 * 1000;
const DATED_NOTICE = /You're offline · as of \d+ \w+ \d\d:\d\d/;

/** Launches with one list, at list prices, and returns once it is stored. */
const launchVanStock = async (app, page) => {
  const session = await createSession(await createAccount());
  const list = await createList(session, 'Van stock', {
    'SK2G-DP': 10,
    'TAPE-BK': 2,
  });
  await app.launch({session, device: {locationPermission: 'granted'}});
  await waitForStorage(page, ':products:', 'SK2G-DP');
  await waitForStorage(page, ':products:', 'TAPE-BK');
  return {session, ...list};
};

const relaunchDaysLater = async (app, page) => {
  await app.setDevice({isOnline: false});
  await page.clock.setSystemTime(Date.now() + 5 * DAY_MS);
  await app.relaunch();
};

test('offline edits survive a process kill and merge with another phone', async ({
  app,
  page,
}) => {
  const {session, listId, products} = await launchVanStock(app, page);
  await app.setDevice({isOnline: false});
  await openList(app, /Van stock/);
  await app.getField(SOCKET_QUANTITY).fill('25');
  await waitForStorage(page, ':listEdits', ':25');
  await sendEdits(session, {
    type: 'setQuantity',
    listId,
    productId: products[1].id,
    qty: 6,
  });

  await relaunchDaysLater(app, page);
  await openList(app, /Van stock/);
  await expect(app.getText(DATED_NOTICE)).toContainText('1 change to send');
  await expect(app.getField(SOCKET_QUANTITY)).toHaveValue('25');
  await expect(app.getText(products[1].name)).toBeVisible();
  // 25 × 4.10 + 2 × 0.95
  await expect(app.getText('£104.40')).toBeVisible();

  await app.setDevice({isOnline: true});
  await expect(app.getField(TAPE_QUANTITY)).toHaveValue('6');
  expect(await fetchLists(session)).toMatchObject([
    {lines: [{qty: 25}, {qty: 6}]},
  ]);
});

test('cached data shows with its date after a relaunch days later', async ({
  app,
  page,
}) => {
  const session = await createSession(DEMO_ACCOUNT);
  const orders = await callApi('GET', '/orders', session);
  await app.launch({session, device: {locationPermission: 'granted'}});
  await app.openTab('Catalogue');
  await app.openTab('Account');
  const twentiethOrderKey = JSON.stringify(['order', orders.items[19].id]);
  for (const text of [
    'TE25-100',
    '"categories"',
    'Leeds Central',
    'availableCredit',
    twentiethOrderKey,
  ]) {
    await waitForStorage(page, ':queries', text);
  }

  await relaunchDaysLater(app, page);

  await app.openTab('Catalogue');
  await expect(app.getText(DATED_NOTICE)).toBeVisible();
  await expect(app.getText('TE25-100')).toBeVisible();
  await expect(app.getText('Circuit protection')).toBeVisible();
  await app.tap('Branches');
  await expect(app.getText(DATED_NOTICE)).toBeVisible();
  await expect(app.getButton(/Leeds Central/)).toBeVisible();
  await app.openTab('Account');
  await expect(app.getText(DATED_NOTICE)).toBeVisible();
  await expect(app.getText(/^£[\d,.]+ available/)).toBeVisible();
  await app.tap(/^Orders/);
  await expect(app.getText(DATED_NOTICE)).toBeVisible();
  // This order's details were never opened.
  const order = await callApi('GET', `/orders/${orders.items[1].id}`, session);
  await app.tap(new RegExp(order.number));
  await expect(app.getText(order.lines[0].name)).toBeVisible();
});

test('a slow request shows progress, then falls back to the cache at 15 s', async ({
  app,
  page,
}) => {
  const session = await createSession();
  await createList(session, 'Van stock');
  await app.launch({session});
  await waitForStorage(page, ':listStatus:', 'syncedAt');
  await page.route(/\d\/(lists|catalogue)/, () => {});
  await app.relaunch();

  await app.openTab('Catalogue');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.openTab('Lists');

  await expect(app.getButton(/Van stock/)).toBeVisible();
  await expect(app.getText(/Couldn't refresh · as of/)).toBeVisible({
    timeout: 25000,
  });
});

test("a list's products are found offline by search and by scan", async ({
  app,
  page,
}) => {
  const {products} = await launchVanStock(app, page);
  await relaunchDaysLater(app, page);

  await app.openTab('Catalogue');
  await page.getByRole('searchbox').fill('black tape');
  await expect(app.getText(products[1].name)).toBeVisible();

  await app.openTab('Scan');
  await app.setDevice({visibleCode: '5012345678900'});
  await expect(app.getText('This barcode needs a connection')).toBeVisible();
  await expect(app.getText('Product not found')).toBeHidden();

  await app.relaunch();
  await openList(app, /Van stock/);
  await app.tap('Scan items');
  // iOS reports the 12-digit UPC-A with a leading zero.
  await app.setDevice({visibleCode: `0${products[1].barcodes[0]}`});
  await expect(app.getField(TAPE_QUANTITY)).toHaveValue('3');
});

test('an order prepared offline is not sent on reconnect', async ({
  app,
  page,
}) => {
  const {session} = await launchVanStock(app, page);
  await waitForStorage(page, ':listStatus:', 'syncedAt');
  await relaunchDaysLater(app, page);
  await openList(app, /Van stock/);
  await app.tap('Add all to order');
  await expect(app.getButton('Submit order')).toBeDisabled();
  await expect(app.getText("You're offline", {exact: true})).toBeVisible();

  await app.setDevice({isOnline: true});

  await expect(app.getButton('Submit order')).toBeEnabled();
  // Longer than a resumed request would take to reach the server.
  await page.waitForTimeout(1500);
  expect(await fetchOrders(session)).toEqual([]);
});

test('the cart and the queue survive a corrupt cache', async ({app, page}) => {
  const {session} = await launchVanStock(app, page);
  await app.setDevice({isOnline: false});
  await openList(app, /Van stock/);
  await app.getField(SOCKET_QUANTITY).fill('25');
  await app.tap('Add all to order');
  await waitForStorage(page, ':cart', 'TAPE-BK');
  await page.goto('/icon.svg');
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes(':cache:'))
      .forEach((key, index) =>
        localStorage.setItem(key, index % 2 ? '{"trunc' : '[{}]'),
      ),
  );

  await page.goto('/app.html');
  await app.openTab('Lists');
  await expect(app.getButton('Current order, 2 lines')).toBeVisible();
  await app.setDevice({isOnline: true});

  await expect
    .poll(() => fetchLists(session))
    .toMatchObject([{lines: [{qty: 25}, {qty: 2}]}]);
});

test('full storage evicts the caches to save the queue', async ({
  app,
  page,
}) => {
  const {session} = await launchVanStock(app, page);
  await app.setDevice({isOnline: false});
  await openList(app, /Van stock/);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // Halving the size fills the quota to within a few characters.
      }
    }
  });

  await app.getField(SOCKET_QUANTITY).fill('25');
  await waitForStorage(page, ':listEdits', ':25');
  await app.relaunch();
  await app.setDevice({isOnline: true});

  await expect
    .poll(() => fetchLists(session))
    .toMatchObject([{lines: [{qty: 25}, {qty: 2}]}]);
});
