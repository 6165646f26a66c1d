import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import fs from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 350;
const MIN_TARGET_SIZE = 44;
const SHEET_GAP = 16;

const LARGE_PHONE = {width: 390, height: 844, top: 47, bottom: 34};
const SMALL_PHONE = {width: 320, height: 568, top: 20, bottom: 0};

// The first variant comes last too, so that the test continues in it.
const VARIANTS = [
  {name: 'light-390', colorScheme: 'light', ...LARGE_PHONE, isAudited: true},
  {name: 'dark-390', colorScheme: 'dark', ...LARGE_PHONE, isAudited: true},
  {name: 'light-320', colorScheme: 'light', ...SMALL_PHONE},
  {name: 'dark-320', colorScheme: 'dark', ...SMALL_PHONE},
  {name: 'large-text', colorScheme: 'light', ...LARGE_PHONE, fontScale: 2},
];

/** Runs in the page. Scales text as a phone does, up to maxFontSizeMultiplier. */
const scaleText = fontScale => {
  const findLimit = element => {
    const key = Object.keys(element).find(name => /^__reactFiber/.test(name));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  };
  const buildRule = (element, index) => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scale = Math.min(fontScale, findLimit(element));
    element.dataset.text = index;
    return `[data-text="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
  };
  const style = document.createElement('style');
  style.id = 'font-scale';
  document.head.append(style);

  // Larger text can make a screen mount new elements, which need scaling too.
  const observer = new MutationObserver(() =>
    style.isConnected ? writeRules() : observer.disconnect(),
  );
  const writeRules = () => {
    style.textContent = '';
    style.textContent = [
      ...document.querySelectorAll('[dir=auto], span, input, textarea'),
    ]
      .map(buildRule)
      .join('');
  };
  observer.observe(document.body, {childList: true, subtree: true});
  writeRules();
};

/** Runs in the page. Updates the layouts that read useWindowDimensions. */
const reportFontScale = fontScale => {
  window.device.setState({fontScale});
  window.visualViewport.dispatchEvent(new Event('resize'));
};

/** Runs in the page. Returns the names of visible controls under `minSize`. */
const findSmallTargets = minSize =>
  [
    ...document.querySelectorAll(
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]',
    ),
  ]
    .filter(element => !element.closest('[aria-hidden=true]'))
    .filter(element => {
      const {width, height} = element.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < minSize;
    })
    .map(element => element.ariaLabel ?? element.textContent);

const applyVariant = async (page, devTools, variant) => {
  const {width, height, top, bottom, colorScheme, fontScale} = variant;
  await page.evaluate(() => document.getElementById('font-scale')?.remove());
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top, bottom},
  });
  await page.setViewportSize({width, height});
  await page.evaluate(reportFontScale, fontScale ?? 1);
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(SETTLE_MS);
  if (fontScale) {
    await page.evaluate(scaleText, fontScale);
    await page.waitForTimeout(SETTLE_MS);
  }
};

const auditScreen = async (page, label) => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `axe on ${label}`).toEqual([]);
  expect
    .soft(
      await page.evaluate(findSmallTargets, MIN_TARGET_SIZE),
      `small targets on ${label}`,
    )
    .toEqual([]);
};

const writeContactSheet = (images, path) => {
  let width = 0;
  const layers = images.map((input, index) => {
    const layer = {input, left: width, top: 0};
    width += VARIANTS[index].width + SHEET_GAP;
    return layer;
  });
  const {height} = LARGE_PHONE;
  return sharp({create: {width, height, channels: 3, background: 'grey'}})
    .composite(layers)
    .toFile(path);
};

/**
 * Writes the current screen in every variant side by side to
 * screenshots/`name`.png, and checks its accessibility.
 */
const captureScreen = async (page, name) => {
  await fs.mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const devTools = await page.context().newCDPSession(page);
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, devTools, variant);
    images.push(await page.screenshot({animations: 'disabled'}));
    if (variant.isAudited) {
      await auditScreen(page, `${name} (${variant.name})`);
    }
  }
  await applyVariant(page, devTools, VARIANTS[0]);
  await writeContactSheet(images, `${OUTPUT_DIRECTORY}/${name}.png`);
};

export default captureScreen;
