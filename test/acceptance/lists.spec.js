import {
  createAccount,
  createEmail,
  createSession,
} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import {fetchOrders} from '../support/browser/cartDriver';
import {
  chooseListOption,
  createList,
  fetchLists,
  openList,
  SOCKET_QUANTITY,
  TAPE_QUANTITY,
} from '../support/browser/listDriver';
import {signIn} from '../support/browser/signInDriver';

const launchList = async (app, quantities) => {
  const session = await createSession(await createAccount());
  const list = await createList(session, 'Kitchen rewire', quantities);
  await app.launch({session, device: {locationPermission: 'granted'}});
  await openList(app, /Kitchen rewire/);
  await app
    .getField(/^Quantity of/)
    .first()
    .waitFor();
  return {session, ...list};
};

const addProduct = async (app, page, code, name) => {
  await page.getByRole('searchbox').fill(code);
  await expect(app.getButton(/^Add .* to list$/).first()).toHaveAccessibleName(
    name,
  );
  await app.addFirstResult('list');
};

test('acceptance check 7: a first list persists until it is deleted', async ({
  app,
  page,
}) => {
  const session = await createSession(await createAccount());
  await app.launch({session});
  await app.openTab('Lists');
  await app.getText('No lists yet').waitFor();
  await app.tap('Create a list');
  await app.getField('List name').fill('Kitchen rewire');
  await app.tap('Create list');
  await app.tap('Add products');
  await addProduct(app, page, 'SK2G-DP', /Socket/);
  await addProduct(app, page, 'TAPE-BK', /Tape/);
  await app.tap('Done');
  await app.getField(SOCKET_QUANTITY).fill('10');
  await app.tap(/^Increase quantity of .*Tape/);
  await expect
    .poll(() => fetchLists(session))
    .toMatchObject([{name: 'Kitchen rewire', lines: [{qty: 10}, {qty: 2}]}]);

  await app.relaunch();
  await openList(app, /Kitchen rewire/);
  await expect(app.getField(SOCKET_QUANTITY)).toHaveValue('10');
  await expect(app.getField(TAPE_QUANTITY)).toHaveValue('2');

  await chooseListOption(app, page, 'Delete');
  await app.tap('Delete list');
  await expect(app.getText('No lists yet')).toBeVisible();
  await expect.poll(() => fetchLists(session)).toEqual([]);
});

test('acceptance check 8: a list becomes a submitted order', async ({app}) => {
  const {session} = await launchList(app, {'SK2G-DP': 10, 'TE25-100': 1});

  await app.tap('Add all to order');
  await app.getButton(/Leeds Central/).waitFor();
  await app.getField('Your PO reference').fill('J-104');
  await app.tap('Submit order');
  await app.getText('Order submitted').waitFor();

  // At list prices: 10 × 4.10 + 85.50.
  const orders = await fetchOrders(session);
  expect(orders).toMatchObject([{poRef: 'J-104', total: '126.50'}]);
  await expect(app.getText(`Order ${orders[0].number}`)).toBeVisible();

  await app.relaunch();
  await app.openTab('Account');
  await app.tap(/^Orders/);
  await expect(app.getButton(/J-104/)).toContainText('Submitted');
});

test('a guest signs in and saves a product to a new list', async ({
  app,
  page,
}) => {
  const email = createEmail();
  await app.launch();
  await app.openTab('Catalogue');
  await app.getText('SK2G-DP', {exact: true}).click();
  await app.getField(/^Quantity/).fill('4');
  await app.tap(/to (a )?list/);
  await app.tap('Sign in');
  await app.getText('Your trade counter').waitFor();
  await signIn(app, email);
  await app.tap('Not now');

  await app.tap('Save to a new list');
  await app.getField('List name').fill('Loft');
  await app.tap('Create and save');
  await app.tap('View list');

  await expect(page.getByRole('heading', {name: 'Loft'})).toBeVisible();
  await expect(app.getField(SOCKET_QUANTITY)).toHaveValue('4');
});

test('dragging a line reorders the list', async ({app, page}) => {
  const {session, products} = await launchList(app, {
    'SK2G-DP': 1,
    'TAPE-BK': 1,
    'RCB-B32': 1,
  });
  const source = await app.getButton(/^Move .*Socket/).boundingBox();
  const target = await app.getButton(/^Move .*Tape/).boundingBox();

  await app.getButton(/^Move .*Socket/).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(source.x + 20, target.y + 50, {steps: 15});
  await page.waitForTimeout(300);
  await page.mouse.up();

  await expect
    .poll(async () => (await fetchLists(session))[0].lines)
    .toMatchObject([1, 0, 2].map(index => ({productId: products[index].id})));
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a quantity being typed stays in view when the window shrinks', async ({
  app,
  page,
}) => {
  await launchList(app, {
    'SK2G-DP': 1,
    'RCB-B32': 1,
    'TE25-100': 1,
    'TAPE-BK': 1,
  });
  await app.getField(TAPE_QUANTITY).focus();

  // A browser has no keyboard; this takes the same height from the list.
  await page.setViewportSize({width: 390, height: 500});

  await expect(app.getField(TAPE_QUANTITY)).toBeInViewport({ratio: 1});
});
