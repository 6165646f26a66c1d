import {test as base} from '@playwright/test';
import logins from '../../../dev/demo/logins.json';
import {DEVICE_SCOPE, getDataKey} from '../../../src/utils/storageKeys';

export {expect} from '@playwright/test';

/** The established demo account, with prices, orders, quotes and invoices. */
export const DEMO_ACCOUNT = logins[0];

const createAppDriver = page => {
  const waitForTabs = () => page.getByRole('tablist').waitFor();

  return {
    /**
     * Opens the app, signed in if `session` is given. `device` overrides the
     * state in dev/preview/createDevice.js, and `storage` AsyncStorage keys.
     */
    launch: async ({session, device, storage} = {}) => {
      await page.goto('/icon.svg');
      await page.evaluate(
        entries => {
          localStorage.clear();
          entries.forEach(([key, value]) => localStorage.setItem(key, value));
        },
        Object.entries({
          'preview:device': JSON.stringify({token: session?.token, ...device}),
          ...(session && {
            [getDataKey(DEVICE_SCOPE, 'user')]: JSON.stringify(session.user),
          }),
          ...storage,
        }),
      );
      await page.goto('/app.html');
      await waitForTabs();
    },
    /** Kills and reopens the app. Storage, the token and the signal persist. */
    relaunch: async () => {
      await page.reload();
      await waitForTabs();
    },
    /** Changes the simulated phone. With `isOnline: false`, requests fail. */
    setDevice: changes =>
      page.evaluate(state => window.device.setState(state), changes),
    getShares: () => page.evaluate(() => window.device.shares),
    openTab: name => page.getByRole('tab', {name}).click(),
    // Covered screens stay mounted, so locators keep to what is visible.
    getButton: name => page.getByRole('button', {name}),
    tap: name => page.getByRole('button', {name}).click(),
    choose: name => page.getByRole('radio', {name}).click(),
    /** Taps + on the first search result. `destinationName` is order or list. */
    addFirstResult: destinationName =>
      page
        .getByRole('button', {
          name: new RegExp(`^Add .* to ${destinationName}$`),
        })
        .first()
        .click(),
    getField: name => page.getByRole('textbox', {name}),
    getText: (text, options) =>
      page
        .getByText(text, options)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({visible: true}),
  };
};

/** Playwright's `test` with an `app` fixture. An uncaught error fails the test. */
export const test = base.extend({
  app: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await runTest(createAppDriver(page));
    base.expect(errors).toEqual([]);
  },
});
