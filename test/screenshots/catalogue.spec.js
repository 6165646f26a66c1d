import {createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';
import captureScreen from '../support/browser/captureScreen';

const CATALOGUE_URL = /\/catalogue(\?|$)/;
const LONG_NAME =
  'Fire-rated dimmable colour-selectable LED downlight 6W IP65 with brushed chrome twist-lock bezel and push-fit connectors';

const launchSignedIn = async app => {
  await app.launch({
    session: await createSession(DEMO_ACCOUNT),
    device: {locationPermission: 'granted'},
  });
  await app.openTab('Catalogue');
};

const searchFor = (page, text) => page.getByRole('searchbox').fill(text);

test('catalogue', async ({app, page}) => {
  await launchSignedIn(app);
  await expect(app.getText('In stock').first()).toBeVisible();
  await captureScreen(page, 'catalogue');

  await app.tap('Categories');
  await app.tap(/^Circuit protection$/);
  await captureScreen(page, 'catalogue-tree');

  await app.choose('RCBOs');
  await captureScreen(page, 'catalogue-category');

  await searchFor(page, 'downlight');
  await expect(app.getText('No products match')).toBeVisible();
  await captureScreen(page, 'catalogue-no-match');

  await app.tap('Look in all products');
  await searchFor(page, 'dowlight');
  await expect(app.getText('Showing results for')).toBeVisible();
  await app.addFirstResult('order');
  await captureScreen(page, 'catalogue-corrected');

  await page.getByRole('checkbox', {name: 'Bought before'}).click();
  await searchFor(page, '');
  await captureScreen(page, 'catalogue-recent');
});

test('catalogue as a guest with no branch', async ({app, page}) => {
  await app.launch();
  await app.openTab('Catalogue');
  await expect(app.getButton('Choose branch')).toBeVisible();
  await captureScreen(page, 'catalogue-guest');

  await app.tap(/, SK2G-DP,/);
  await captureScreen(page, 'product-guest');

  await app.tap('Choose branch');
  await captureScreen(page, 'branch-picker');
});

test('catalogue while loading', ({app, page}) =>
  captureLoadingStates({
    app,
    page,
    name: 'catalogue',
    urlPattern: CATALOGUE_URL,
    open: async device => {
      await app.launch({device});
      await app.openTab('Catalogue');
    },
  }));

test('product while loading', async ({app, page}) => {
  await launchSignedIn(app);
  await page.route(/\/products\/\d/, () => {});
  await app.tap(/, SK2G-DP,/);
  await captureScreen(page, 'product-loading');
});

test('catalogue offline', async ({app, page}) => {
  await launchSignedIn(app);
  await expect(app.getText('In stock').first()).toBeVisible();
  await app.setDevice({isOnline: false});
  await searchFor(page, 'socket');
  await expect(app.getText('saved on this phone')).toBeVisible();
  await captureScreen(page, 'catalogue-offline');

  await app.tap(/, SK2G-DP,/);
  await captureScreen(page, 'product-offline');

  await app.tap(/^Back$/);
  await searchFor(page, 'turbine');
  await captureScreen(page, 'catalogue-offline-no-match');
});

test('product', async ({app, page}) => {
  await launchSignedIn(app);
  await searchFor(page, 'TE25-100');
  await app.tap(/, TE25-100,/);
  await app.tap('Add to order');
  await expect(app.getText('Description')).toBeVisible();
  await page.waitForTimeout(5000);
  await captureScreen(page, 'product');

  await app.getText('Unit', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'product-specification');
});

test('a long name and a seven-figure price', async ({app, page}) => {
  let overrides = {name: LONG_NAME, price: '1234567.8900'};
  await page.route(/\/catalogue(\?|$)|\/products\/\d+/, async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items?.[0] ?? json, overrides);
    await route.fulfill({response, json});
  });
  await launchSignedIn(app);
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'catalogue-long-name');

  await app.tap(/^Fire-rated dimmable/);
  await captureScreen(page, 'product-long-name');

  overrides = {active: false, images: []};
  await app.tap(/^Back$/);
  await app.getButton(/, £/).nth(1).click();
  await expect(app.getText('No longer sold')).toBeVisible();
  await captureScreen(page, 'product-withdrawn');
});
