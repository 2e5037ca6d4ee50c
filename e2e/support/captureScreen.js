import { expect, test } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility';
import { emitColorSchemeChange } from './colorScheme';
import { getVisibleText } from './controls';
import { scaleText } from './scaleText';
import { SCREEN_VARIANTS } from './screenVariants';

// One frame each for the browser's change event, React's render and `onLayout` handlers.
const RENDER_FRAME_COUNT = 3;

function waitForRender(page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
    }
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getComputedTiming().endTime < Infinity);
    finiteAnimations.forEach((animation) => animation.finish());
    await document.fonts.ready;
  }, RENDER_FRAME_COUNT);
}

async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
  await emitColorSchemeChange(page);
  await waitForRender(page);
}

async function applyVariant(page, { colorScheme, viewport, fontScale }) {
  await applyColorScheme(page, colorScheme);
  await page.setViewportSize(viewport);
  // The server's pages have no `setFontScale`.
  await page.evaluate((scale) => window.setFontScale?.(scale), fontScale);
  await waitForRender(page);
  await page.evaluate(scaleText, fontScale);
}

async function attachScreenshots(page, name) {
  for (const [variantName, variant] of Object.entries(SCREEN_VARIANTS)) {
    await applyVariant(page, variant);
    await waitForRender(page);
    await test.info().attach(`${variantName}/${name}`, {
      body: await page.screenshot(),
      contentType: 'image/png',
    });
  }
  await applyVariant(page, SCREEN_VARIANTS.light);
}

/**
 * Waits for `expectedText`, and fails the test on a serious or critical axe finding in dark or
 * light. Under `npm run screenshots` it also attaches an image of each variant, which
 * ContactSheetReporter saves.
 */
export async function captureScreen(page, name, expectedText) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  // Light is last, because the test continues in it.
  for (const colorScheme of ['dark', 'light']) {
    await applyColorScheme(page, colorScheme);
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe on "${name}" (${colorScheme})`).toEqual([]);
  }
  if (test.info().config.metadata.savesScreenshots) {
    await attachScreenshots(page, name);
  }
}
