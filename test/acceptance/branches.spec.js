import {createAccount, createSession} from '../support/browser/apiDriver';
import {expect, test} from '../support/browser/appDriver';

// A card's name includes the branch's postcode.
const BRANCH_CARD = /[A-Z]{1,2}\d{1,2}\s\d[A-Z]{2}/;

const openBranches = async (app, options) => {
  await app.launch(options);
  await app.tap(/^Branches$/);
};

test('acceptance check 4: without location, branches are alphabetical and a town search filters them', async ({
  app,
  page,
}) => {
  await openBranches(app, {device: {promptAnswer: 'denied'}});

  await expect(app.getButton('Open settings')).toBeVisible();
  await expect(app.getButton(BRANCH_CARD)).toHaveText(
    [
      'Bradford',
      'Doncaster',
      'Halifax',
      'Harrogate',
      'Huddersfield',
      'Hull',
      'Leeds Central',
      'Manchester',
      'Newcastle',
      'Sheffield',
      'Wakefield',
      'York',
    ].map(name => new RegExp(`^${name}`)),
  );

  await page.getByRole('searchbox', {name: 'Search by town'}).fill('leeds');
  await expect(app.getButton(BRANCH_CARD)).toHaveText([/^Leeds Central/]);
});

test('a chosen branch replaces the nearest in the catalogue and at checkout', async ({
  app,
}) => {
  await openBranches(app, {
    session: await createSession(await createAccount()),
  });
  // The simulated phone is 1.1 miles from Leeds Central.
  await expect(app.getButton(BRANCH_CARD).first()).toHaveText(
    /^Leeds Central.*1\.1 mi/,
  );

  await app.tap(/^Wakefield/);
  await app.tap('Make this my branch');
  await app.openTab('Catalogue');
  await expect(app.getText('Your prices, ex VAT · Wakefield')).toBeVisible();

  await app.tap('Add 13A 2 Gang DP Switched Socket White to order');
  await app.tap('View order');
  await expect(app.getButton(/^Wakefield.*In stock/)).toBeVisible();
});
