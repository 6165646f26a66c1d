import {callApi, createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, test} from '../support/browser/appDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';
import captureScreen from '../support/browser/captureScreen';
import {
  chooseListOption,
  createList,
  openList,
  sendEdits,
} from '../support/browser/listDriver';

const KITCHEN = {'TE25-100': 1, 'SK2G-DP': 10, 'CPL20-WH': 7, 'RCB-B32': 2};
const LONG_NAME =
  'Riverside Court phase 2, plots 14 to 22, first fix materials';

/** Creates a list with a seven-figure total and a withdrawn product. */
const createLargeList = async session => {
  const {token} = session;
  const {listId} = await createList(session, LONG_NAME, {'TE25-100': 9999});
  const orders = await callApi('GET', '/orders?search=Loft lighting', {token});
  const order = await callApi('GET', `/orders/${orders.items[0].id}`, {token});
  const {items} = await callApi('GET', '/catalogue?search=swa', {token});
  const lines = [
    {
      productId: order.lines.find(({code}) => code === 'DL10-FR').productId,
      qty: 6,
    },
    ...items.map(({id}) => ({productId: id, qty: 2500})),
  ];
  await sendEdits(session, {type: 'addLines', listId, lines});
};

test('a first list', async ({app, page}) => {
  await app.launch();
  await app.openTab('Lists');
  await captureScreen(page, 'lists-guest');

  await app.launch({session: await createSession(DEMO_ACCOUNT)});
  await app.openTab('Lists');
  await app.getText('No lists yet').waitFor();
  await captureScreen(page, 'lists-empty');

  await app.tap('Create a list');
  await app.tap('Create list');
  await captureScreen(page, 'lists-name-invalid');

  await app.getField('List name').fill('Kitchen rewire');
  await app.tap('Create list');
  await app.getText('Nothing on this list yet').waitFor();
  await captureScreen(page, 'list-empty');

  await app.tap('Add products');
  await app.addFirstResult('list');
  await captureScreen(page, 'list-add-products');
});

test('lists with lines', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  await createList(session, 'Van stock');
  await createLargeList(session);
  await createList(session, 'Kitchen rewire', KITCHEN);
  await app.launch({session});
  await app.openTab('Lists');
  await app.getText(/^£12\d\.\d\d$/).waitFor();
  await captureScreen(page, 'lists');

  await app.tap(/Kitchen rewire/);
  await captureScreen(page, 'list');

  await app.tap('List options');
  await captureScreen(page, 'list-options');
  await app.tap('Close');

  await app.tap(/^Move .*Socket/);
  await captureScreen(page, 'list-move-line');
  await app.tap('Close');

  await chooseListOption(app, page, 'Delete');
  await app.getButton('Delete list').waitFor();
  await captureScreen(page, 'list-delete');
  await app.tap('Cancel');

  await app.tap('Back');
  await app.tap(/Riverside Court/);
  await captureScreen(page, 'list-large');
  await app.tap('Add all to order');
  await captureScreen(page, 'list-order-omissions');
});

test('lists offline', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  const {listId} = await createList(session, 'Kitchen rewire', KITCHEN);
  await createList(session, 'Van stock', {'TAPE-BK': 4, 'SK2G-DP': 2});
  await app.launch({session});
  await openList(app, /Kitchen rewire/);
  await app.getText(/^£12\d\.\d\d$/).waitFor();
  await app.setDevice({isOnline: false});
  await app.tap(/^Increase quantity of .*Socket/);
  await app.tap(/^Remove .*RCBO/);
  await captureScreen(page, 'list-offline');

  await app.tap('Back');
  await captureScreen(page, 'lists-offline');

  await app.openTab('Account');
  await app.tap(/Sign out/);
  await captureScreen(page, 'sign-out-unsent-edits');
  await app.tap('Stay signed in');

  await openList(app, /Kitchen rewire/);
  await sendEdits(session, {type: 'deleteList', listId});
  await app.setDevice({isOnline: true});
  await app.getText("This list isn't here").waitFor();
  await captureScreen(page, 'list-deleted');

  await app.tap('Go back');
  await captureScreen(page, 'lists-refused');
  await app.tap('Details');
  await captureScreen(page, 'lists-refused-details');
  await app.tap('OK');

  await page.route('**/products?*', route => route.abort());
  await app.launch({session});
  await openList(app, /Van stock/);
  await captureScreen(page, 'list-without-products');
});

test('saving to a list', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  const openSaveToList = async options => {
    await app.launch(options);
    await app.openTab('Catalogue');
    await page.getByRole('searchbox').fill('SK2G-DP');
    await app.getText('SK2G-DP', {exact: true}).click();
    await app.tap(/to (a )?list/);
  };

  await openSaveToList();
  await captureScreen(page, 'save-to-list-guest');

  await openSaveToList({session});
  await captureScreen(page, 'save-to-list-empty');

  await createList(session, 'Van stock', {'TAPE-BK': 4});
  await createList(session, 'Kitchen rewire', KITCHEN);
  await openSaveToList({session});
  await captureScreen(page, 'save-to-list');
});

test('lists before they load', async ({app, page}) => {
  const session = await createSession(DEMO_ACCOUNT);
  await captureLoadingStates({
    app,
    page,
    name: 'lists',
    urlPattern: /\d\/lists/,
    open: async device => {
      await app.launch({session, device});
      await app.openTab('Lists');
    },
  });
});
