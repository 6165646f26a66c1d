import {createAccount, createSession} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';
import {
  addConduitCables,
  enterRun,
  enterShower,
  getResult,
  pickOption,
} from '../support/browser/toolkitDriver';

const ERROR_RED = 'rgb(185, 34, 27)';
const SHOWER_CABLE_QUANTITY =
  'Quantity of 6242Y Twin and Earth Cable 10mm² Grey Cut Per Metre';

test.describe('with the network off', () => {
  test.beforeEach(async ({app, context}) => {
    await app.launch({device: {isOnline: false}});
    await context.setOffline(true);
  });

  test('acceptance check 1: 32 A over 25 m at 7.3 mV/A/m passes', async ({
    app,
    page,
  }) => {
    await app.tap('Voltage drop');
    await app.choose('Single phase');
    await app.getField('Supply voltage').fill('230');
    await enterRun(app, '32', '25');
    await pickOption(page, 'Size', '7.3 mV/A/m');

    await expect(getResult(page)).toContainText(/2\.54%5\.84 VPass/);
  });

  test('acceptance check 2: Suggest size gives 16 mm² for 100 m', async ({
    app,
  }) => {
    await app.tap('Voltage drop');
    await enterRun(app, '32', '100');
    await app.tap('Suggest size');

    // 10 mm² drops 6.12% and 16 mm² drops 3.90%.
    await expect(app.getButton('Size, 16 mm² · 85 A')).toBeVisible();
  });

  test('acceptance check 3: an overfilled 20 mm conduit fails in red', async ({
    app,
    page,
  }) => {
    await app.tap('Conduit fill');
    await app.choose('20');
    await addConduitCables(app, page, {
      kind: 'Stranded',
      size: '6 mm²',
      count: 6,
    });

    await expect(getResult(page).getByText('65.0%')).toHaveCSS(
      'color',
      ERROR_RED,
    );
    await expect(getResult(page).getByText('Fail')).toBeVisible();
  });

  test('a circuit is sized, but buying needs a connection', async ({
    app,
    page,
  }) => {
    await app.tap('Cable sizing');
    await enterShower(app, page);

    await expect(getResult(page)).toContainText('10 mm²');
    await expect(app.getText('Needs a connection')).toBeVisible();
  });
});

test('a sized shower cable reaches the cart in one tap', async ({
  app,
  page,
}) => {
  await app.launch({session: await createSession(await createAccount())});
  await app.tap('Cable sizing');
  await enterShower(app, page);
  await app.tap('Add to order');
  await app.tap('View order');

  await expect(app.getField(SHOWER_CABLE_QUANTITY)).toHaveValue('18');
});

test('a sized cable can be saved to a list', async ({app, page}) => {
  await app.launch({session: await createSession()});
  await app.tap('Cable sizing');
  await enterShower(app, page);
  await app.tap('Options');
  await app.getButton('Add to list').first().click();
  await app.tap('Save to a new list');
  await app.getField('List name').fill('Shower');
  await app.tap('Create and save');
  await app.tap('View list');

  await expect(app.getField(SHOWER_CABLE_QUANTITY)).toHaveValue('18');
});

test('a tool keeps its inputs after a relaunch', async ({app}) => {
  await app.launch();
  await app.tap('Voltage drop');
  await enterRun(app, '32', '25');
  await app.tap('Back');
  await app.relaunch();
  await app.tap('Voltage drop');

  await expect(app.getField('Run length')).toHaveValue('25');
});

test("the result and the focused field fit above a small phone's keyboard", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.tap('Cable sizing');
  await enterShower(app, page);
  // 320 × 568, less a 260-point number pad. The browser keeps its tab bar too.
  await page.setViewportSize({width: 320, height: 308});

  await expect(getResult(page).getByText('10 mm²')).toBeInViewport({ratio: 1});
  await expect(app.getField('Run length')).toBeInViewport({ratio: 1});
});
