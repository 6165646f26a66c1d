import {createSession} from '../support/browser/apiDriver';
import {DEMO_ACCOUNT, test} from '../support/browser/appDriver';
import {openAccountRow} from '../support/browser/billingDriver';
import captureLoadingStates from '../support/browser/captureLoadingStates';

// Each detail screen, with the Account row and the buttons that lead to it.
const DETAIL_SCREENS = [
  {name: 'order', rowName: 'Orders', buttonNames: [/^Order \d/]},
  {name: 'quote', rowName: 'Quotations', buttonNames: [/^Q-/]},
  {name: 'invoice', rowName: 'Invoices', buttonNames: [/^INV-/]},
  {name: 'product', rowName: 'Quotations', buttonNames: [/Q-5248/, / × £/]},
];

for (const {name, rowName, buttonNames} of DETAIL_SCREENS) {
  test(`${name} with nothing cached`, async ({app, page}) => {
    const session = await createSession(DEMO_ACCOUNT);
    // Stops the background download of recent orders and their products.
    await page.route(/\/orders\/\d|\/products\?/, route => route.abort());

    const open = async device => {
      await openAccountRow(app, session, rowName);
      for (const buttonName of buttonNames) {
        const button = app.getButton(buttonName).first();
        await button.waitFor();
        if (buttonName === buttonNames.at(-1)) {
          await app.setDevice(device);
        }
        await button.click();
      }
    };
    await captureLoadingStates({
      app,
      page,
      name: `${name}-uncached`,
      urlPattern: new RegExp(`/${name}s/\\d`),
      open,
    });
  });
}
