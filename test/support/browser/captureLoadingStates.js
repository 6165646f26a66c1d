import captureScreen from './captureScreen';

/**
 * Captures the loading, error and nothing-cached states of a screen. `open`
 * launches the app on an empty cache, with the given device state, and opens the
 * screen, whose data comes from URLs that match `urlPattern`.
 */
const captureLoadingStates = async ({app, page, name, urlPattern, open}) => {
  await page.route(urlPattern, () => {});
  await open({isOnline: true});
  await captureScreen(page, `${name}-loading`);
  await page.unroute(urlPattern);

  await page.route(urlPattern, route => route.abort());
  await open({isOnline: true});
  await app.getButton('Retry').first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(urlPattern);

  await open({isOnline: false});
  await captureScreen(page, `${name}-offline-empty`);
};

export default captureLoadingStates;
