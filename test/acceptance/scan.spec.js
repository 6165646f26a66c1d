import {createSession, fetchProduct} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';

const UNKNOWN_BARCODE = '5012345678900';

test('acceptance check 5: scanning a known barcode opens the product at the account price', async ({
  app,
  page,
}) => {
  const {barcodes, name} = await fetchProduct('TE25-100');
  await app.launch({session: await createSession(DEMO_ACCOUNT)});
  await app.openTab('Scan');

  await app.setDevice({visibleCode: barcodes[0]});

  await expect(page.getByRole('heading', {name})).toBeVisible();
  await expect(app.getText('£68.40', {exact: true})).toBeVisible();
  await expect(app.getText('Your price · list £85.50')).toBeVisible();
});

test('acceptance check 6: scanning an unknown barcode shows "Product not found" with a search option', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab('Scan');

  await app.setDevice({visibleCode: UNKNOWN_BARCODE});

  await expect(app.getText('Product not found')).toBeVisible();
  await app.tap('Search the catalogue');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a product from a past order scans offline after a relaunch', async ({
  app,
  page,
}) => {
  const {barcodes, name} = await fetchProduct('TE25-100');
  await app.launch({session: await createSession(DEMO_ACCOUNT)});
  await page.waitForFunction(
    barcode => Object.values(localStorage).join().includes(barcode),
    barcodes[0],
  );
  await app.setDevice({isOnline: false});
  await app.relaunch();
  await app.openTab('Scan');

  await app.setDevice({visibleCode: barcodes[0]});

  await expect(page.getByRole('heading', {name})).toBeVisible();
  await expect(app.getText("You're offline · as of")).toBeVisible();
});
