import {createAccount, createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';
import captureScreen from '../support/browser/captureScreen';

const BRANCH_COUNT = 400;
// Some branches close within 30 minutes of this time.
const LATE_MONDAY = new Date('2027-01-11T16:40:00Z');
const STOCKTAKE = {
  date: '2027-01-12',
  open: null,
  close: null,
  reason: 'Annual stocktake',
};

const openBranches = async (app, device) => {
  await app.launch({device});
  await app.tap(/^Branches$/);
};

/** The demo's exceptions are relative to today, so they are replaced too. */
const setFixedDate = async page => {
  await page.clock.setFixedTime(LATE_MONDAY);
  await page.route('**/stores', async route => {
    const response = await route.fetch();
    const {items} = await response.json();
    items.forEach(store => {
      store.hoursExceptions = store.name === 'Halifax' ? [STOCKTAKE] : [];
    });
    await route.fulfill({response, json: {items}});
  });
};

test('branches', async ({app, page}) => {
  await setFixedDate(page);
  await openBranches(app);
  await expect(app.getButton('Directions')).toBeVisible();
  await captureScreen(page, 'branches');

  await app.tap(/^Halifax/);
  await app.tap('Make this my branch');
  await captureScreen(page, 'branch');

  await app.getText('Annual stocktake', {exact: true}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'branch-hours');
});

test('branches without location', async ({app, page}) => {
  await openBranches(app, {promptAnswer: 'denied'});
  await expect(app.getButton('Open settings')).toBeVisible();
  await captureScreen(page, 'branches-denied');

  await page.getByRole('searchbox').fill('Truro');
  await captureScreen(page, 'branches-no-match');

  await openBranches(app, {locationPermission: 'timeout'});
  await expect(app.getButton('Retry')).toBeVisible();
  await app.setDevice({isOnline: false});
  await captureScreen(page, 'branches-offline');
});

test('branches while loading', ({app, page}) =>
  captureLoadingStates({
    app,
    page,
    name: 'branches',
    urlPattern: '**/stores',
    open: device => openBranches(app, device),
  }));

test('the closed-down branch of an old order', async ({app, page}) => {
  await page.route('**/stores', route => route.fulfill({json: {items: []}}));
  await app.launch({session: await createSession(DEMO_ACCOUNT)});
  await app.openTab('Account');
  await app.tap(/^Orders/);
  await app.tap(/^Order \d+ Ready/);
  await app.tap(/Hours, phone and directions/);
  await expect(app.getText('no longer listed')).toBeVisible();
  await captureScreen(page, 'branch-unlisted');

  await app.tap('Find another branch');
  await captureScreen(page, 'branches-empty');
});

test('collection picker with 400 branches', async ({app, page}) => {
  await page.route('**/stores', async route => {
    const response = await route.fetch();
    const {items} = await response.json();
    for (let index = items.length; index < BRANCH_COUNT; index += 1) {
      items.push({
        ...items[0],
        id: `9${index}`,
        name: `Depot ${index}`,
        lat: 51,
      });
    }
    await route.fulfill({response, json: {items}});
  });
  await app.launch({
    session: await createSession(await createAccount()),
    device: {locationPermission: 'granted'},
  });
  await app.openTab('Catalogue');
  await page.getByRole('searchbox').fill('downlight');
  await expect(app.getButton(/, DLG-FW,/)).toBeVisible();
  for (const index of [0, 1, 2, 3]) {
    await app
      .getButton(/^Add .* to order$/)
      .nth(index)
      .dispatchEvent('click');
  }
  await app.tap('View order');
  await app.tap(/^Leeds Central.*in stock/);
  await captureScreen(page, 'collection-picker');
});
