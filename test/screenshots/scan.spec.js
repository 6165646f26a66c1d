import {createAccount, createSession} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import captureScreen from '../support/browser/captureScreen';
import {createList, openList, sendEdits} from '../support/browser/listDriver';

const SHARED_BARCODE = '9520000000103';
const UNKNOWN_BARCODE = '5012345678900';

const openScan = async (app, options) => {
  await app.launch(options);
  await app.openTab('Scan');
};

test('look up', async ({app, page}) => {
  await openScan(app);
  await page.getByRole('switch', {name: 'Torch'}).click();
  await captureScreen(page, 'scan');

  await app.setDevice({visibleCode: UNKNOWN_BARCODE});
  await expect(app.getText('Product not found')).toBeVisible();
  await app.setDevice({visibleCode: null});
  await captureScreen(page, 'scan-not-found');

  await page.route('**/barcode/FAULT', route => route.fulfill({status: 500}));
  await app.setDevice({visibleCode: 'FAULT'});
  await expect(app.getText("Couldn't look this up")).toBeVisible();
  await app.setDevice({visibleCode: null});
  await captureScreen(page, 'scan-error');

  await app.setDevice({visibleCode: SHARED_BARCODE});
  await expect(app.getText('Which product is it?')).toBeVisible();
  await captureScreen(page, 'scan-matches');

  await app.setDevice({visibleCode: null, isOnline: false});
  await app.tap('Close');
  await app.tap('Type a code');
  await app.tap('Find product');
  await captureScreen(page, 'scan-typed-code');

  await app.getField('Barcode or product code').fill(UNKNOWN_BARCODE);
  await app.tap('Find product');
  await expect(app.getText('needs a connection')).toBeVisible();
  await captureScreen(page, 'scan-offline');
});

test('without the camera', async ({app, page}) => {
  await openScan(app, {device: {promptAnswer: 'undetermined'}});
  await expect(app.getButton('Allow camera')).toBeVisible();
  await captureScreen(page, 'scan-permission');

  await openScan(app, {device: {cameraPermission: 'denied'}});
  await expect(app.getButton('Open settings')).toBeVisible();
  await captureScreen(page, 'scan-denied');

  await openScan(app, {device: {isCameraBusy: true}});
  await expect(app.getText("Couldn't start the camera")).toBeVisible();
  await captureScreen(page, 'scan-camera-failure');
});

test('continuous', async ({app, page}) => {
  await openScan(app, {session: await createSession(await createAccount())});
  await app.choose('Add to order');
  await app.setDevice({visibleCode: 'RCB-B32'});
  await app.tap(/^Increase quantity/);
  await app.setDevice({visibleCode: null});
  await captureScreen(page, 'scan-continuous');

  await app.openTab('Lists');
  await app.tap('Create a list');
  await page.getByRole('textbox').fill('Van stock for the long-wheelbase');
  await app.tap('Create list');
  await app.tap('Scan items');
  await app.setDevice({visibleCode: 'TE25-100'});
  await expect(app.getButton('Undo')).toBeVisible();
  await app.setDevice({visibleCode: null});
  await captureScreen(page, 'scan-to-list');

  await app.tap(/^Back$/);
  await app.openTab('Scan');
  await app.tap('Choose where scans are added');
  await captureScreen(page, 'scan-destinations');

  await app.choose(/^Van stock/);
  await captureScreen(page, 'scan-continuous-list');
});

test('scanning to a list that another phone deletes', async ({app, page}) => {
  const session = await createSession(await createAccount());
  const {listId} = await createList(session, 'Van stock');
  await app.launch({session});
  await openList(app, /Van stock/);
  await app.tap('Scan items');
  await sendEdits(session, {type: 'deleteList', listId});
  await app.setDevice({visibleCode: 'TE25-100'});
  await expect(app.getText("This list isn't here")).toBeVisible();
  await captureScreen(page, 'scan-to-list-deleted');
});
