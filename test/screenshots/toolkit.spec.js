import {createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, expect, test} from '../support/browser/appDriver';
import captureScreen from '../support/browser/captureScreen';
import {
  addConduitCables,
  enterRun,
  enterShower,
  pickOption,
} from '../support/browser/toolkitDriver';

test('toolkit hub and tables', async ({app, page}) => {
  await app.launch({device: {locationPermission: 'granted'}});
  await expect(app.getButton(/Leeds Central/)).toBeVisible();
  await captureScreen(page, 'toolkit');

  await app.tap('Cable tables');
  await captureScreen(page, 'cable-tables');
  await app.choose('XLPE SWA');
  await app.choose('Three phase');
  await captureScreen(page, 'cable-tables-swa');

  await app.tap('Back');
  await app.tap('Conduit tables');
  await captureScreen(page, 'conduit-tables');
  await app.choose('Cable factors');
  await pickOption(page, 'Bends', '2');
  await app.getText('Tables E1 to E4').scrollIntoViewIfNeeded();
  await captureScreen(page, 'conduit-tables-factors');
});

test('voltage drop', async ({app, page}) => {
  await app.launch();
  await app.tap('Voltage drop');
  await captureScreen(page, 'voltage-drop-empty');

  await enterRun(app, '32', '5');
  await pickOption(page, 'Size', /^1 mm²/);
  await captureScreen(page, 'voltage-drop-overloaded');

  await enterRun(app, '32', '25');
  await pickOption(page, 'Size', /^6 mm²/);
  await captureScreen(page, 'voltage-drop-pass');

  await enterRun(app, '32', '100');
  await app.tap('Suggest size');
  await captureScreen(page, 'voltage-drop-suggested');

  await enterRun(app, '32', '2000');
  await app.tap('Suggest size');
  await captureScreen(page, 'voltage-drop-no-size');

  await enterRun(app, '1,500', '2001');
  await captureScreen(page, 'voltage-drop-invalid');

  await app.tap(/^Cable, /);
  await captureScreen(page, 'voltage-drop-cable-sheet');
});

test('cable sizing', async ({app, page}) => {
  await app.launch({
    session: await createSession(DEMO_ACCOUNT),
    device: {locationPermission: 'granted'},
  });
  await app.tap('Cable sizing');
  await captureScreen(page, 'cable-sizing-empty');

  await app.tap(/^Breaker, /);
  await captureScreen(page, 'cable-sizing-breaker-sheet');
  await app.tap('Close');

  await app.getField('Load').fill('9.5');
  await app.getField('Run length').fill('18');
  await captureScreen(page, 'cable-sizing-breaker-too-small');

  await app.tap('Use a B50');
  await expect(app.getButton('Add to order')).toBeVisible();
  await captureScreen(page, 'cable-sizing-pass');

  await app.getText('Not checked: TT').scrollIntoViewIfNeeded();
  await captureScreen(page, 'cable-sizing-working');

  await app.getField('Run length').fill('500');
  await captureScreen(page, 'cable-sizing-no-size');

  await app.getField('Run length').fill('30');
  await pickOption(page, 'Cable', 'Singles', 'B · Conduit');
  await app.tap('Options');
  await captureScreen(page, 'cable-sizing-offers');
});

test('cable sizing conditions', async ({app, page}) => {
  await app.launch();
  await app.tap('Cable sizing');
  await app.getField('Load').fill('80');
  await app.getField('Run length').fill('40');
  await pickOption(page, 'Breaker', 'B125');
  await pickOption(page, 'Cable', 'XLPE SWA', 'E · Tray');
  await app.tap('Supply and conditions');
  await app.choose('Three phase');
  await captureScreen(page, 'cable-sizing-ze-refused');

  await app.choose('Measured');
  await app.getField('Measured Ze').fill('0.1');
  await app.getField('Circuits in group').fill('3');
  await captureScreen(page, 'cable-sizing-zs-unchecked');
});

test('cable sizing without offers', async ({app, page}) => {
  const captureCard = async (message, name) => {
    await app.getText(message).scrollIntoViewIfNeeded();
    await captureScreen(page, `cable-sizing-offer-${name}`);
  };
  let resolveRoute;
  const pendingRoute = new Promise(resolve => (resolveRoute = resolve));
  await page.route('**/cables?*', resolveRoute, {times: 1});
  await app.launch();
  await app.tap('Cable sizing');
  await enterShower(app, page);
  await captureCard('Finding the best price', 'loading');

  await (await pendingRoute).abort();
  await captureCard("Couldn't load prices", 'error');

  await page.route('**/cables?*', route => route.fulfill({json: {items: []}}));
  await app.tap('Retry');
  await captureCard('None in the catalogue', 'empty');

  await app.setDevice({isOnline: false});
  await captureCard('Needs a connection', 'offline');
});

test('conduit fill', async ({app, page}) => {
  await app.launch();
  await app.tap('Conduit fill');
  await captureScreen(page, 'conduit-fill-empty');

  await addConduitCables(app, page, {
    kind: 'Stranded',
    size: '6 mm²',
    count: 6,
  });
  await captureScreen(page, 'conduit-fill-fail');

  await app.tap('Remove 6 mm²');
  await addConduitCables(app, page, {
    kind: 'Stranded',
    size: '2.5 mm²',
    count: 6,
  });
  await captureScreen(page, 'conduit-fill-pass');

  await app.getField('Length between').fill('5');
  await app.choose(/^3$/);
  await captureScreen(page, 'conduit-fill-factors-fail');

  await app.choose('32');
  await addConduitCables(app, page, {kind: 'Twin', size: '1.5 mm²', count: 2});
  await captureScreen(page, 'conduit-fill-unchecked');

  await app.tap('Add a cable');
  await captureScreen(page, 'conduit-fill-cable-sheet');
});

test('formulae', async ({app, page}) => {
  await app.launch();
  await app.tap('Formulae');
  await captureScreen(page, 'ohms-law-empty');

  await app.getField('Voltage').fill('230');
  await app.getField('Power').fill('9500');
  await captureScreen(page, 'ohms-law');

  await app.choose('Three phase');
  await app.getField('Line current').fill('20');
  await app.getField('Power factor').fill('0.85');
  await captureScreen(page, 'three-phase-power');

  await app.choose('Power factor');
  await app.getField('Real power').fill('100');
  await app.getField('Apparent power').fill('90');
  await captureScreen(page, 'power-factor-impossible');

  await app.getField('Apparent power').fill('133');
  await captureScreen(page, 'power-factor');
});
