import { I18N_INSTANCES } from '@/i18n';

import { test } from '../support/fixtures';

const SETTLE_DURATION_MS = 450;
const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const VARIANTS = DEVICES.flatMap((device) =>
  ['en', 'zh'].flatMap((language) => ['light', 'dark'].map((colorScheme) => ({ ...device, language, colorScheme }))),
);

/** Runs in the page. Scrolls the view at the centre of the window by most of its height; returns whether it moved. */
function scrollOnePage() {
  let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  while (
    element &&
    !(element.scrollHeight > element.clientHeight + 1 && getComputedStyle(element).overflowY === 'auto')
  ) {
    element = element.parentElement;
  }
  if (!element) return false;
  const previousOffset = element.scrollTop;
  element.scrollTop += element.clientHeight * 0.85;
  return element.scrollTop > previousOffset + 20;
}

function createCaptureFunctions(page, outputDirectory) {
  async function captureScreen(name) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  }

  async function captureScrolling(name, maxPageCount = 6) {
    await captureScreen(name);
    for (let pageNumber = 2; pageNumber <= maxPageCount && (await page.evaluate(scrollOnePage)); pageNumber += 1) {
      await captureScreen(`${name}-${pageNumber}`);
    }
  }

  return { captureScreen, captureScrolling };
}

/** Runs `runSteps` once per size, language and theme. Images go to screenshots/<width>-<language>-<theme>/. */
export function defineCapture(title, runSteps) {
  for (const { viewport, insets, language, colorScheme } of VARIANTS) {
    const variantName = `${viewport.width}-${language}-${colorScheme}`;
    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, locale: language === 'zh' ? 'zh-CN' : 'en-US' });

      test(title, async ({ app, page }) => {
        const client = await page.context().newCDPSession(page);
        await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const { t } = I18N_INSTANCES[language];
        const matchPrefix = (key) => new RegExp(`^${t(key)}`);
        await runSteps({ app, page, t, matchPrefix, ...createCaptureFunctions(page, `screenshots/${variantName}`) });
      });
    });
  }
}
