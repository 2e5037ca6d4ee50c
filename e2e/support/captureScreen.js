import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { scaleText } from './scaleText';
import { SCREEN_VARIANTS } from './screenVariants';

const AUDITED_VARIANT_NAMES = ['light', 'dark'];
const FAILING_IMPACTS = ['serious', 'critical'];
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

async function applyVariant(page, { colorScheme, viewport, fontScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  // The server's pages have no `setFontScale`.
  await page.evaluate((scale) => window.setFontScale?.(scale), fontScale);
  await waitForRender(page);
  await page.evaluate(scaleText, fontScale);
}

async function findAccessibilityViolations(page) {
  // Legacy mode runs in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/**
 * Fails the test on a serious or critical axe finding in light or dark. Under `npm run screenshots`
 * it also attaches an image of each variant, which ContactSheetReporter saves.
 */
export async function captureScreen(page, name) {
  const { savesScreenshots } = test.info().config.metadata;
  const variantNames = savesScreenshots
    ? Object.keys(SCREEN_VARIANTS)
    : AUDITED_VARIANT_NAMES;

  for (const variantName of variantNames) {
    await applyVariant(page, SCREEN_VARIANTS[variantName]);
    if (AUDITED_VARIANT_NAMES.includes(variantName)) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `axe on "${name}" (${variantName})`).toEqual([]);
    }
    if (savesScreenshots) {
      await waitForRender(page);
      await test
        .info()
        .attach(`${variantName}/${name}`, {
          body: await page.screenshot(),
          contentType: 'image/png',
        });
    }
  }
  await applyVariant(page, SCREEN_VARIANTS.light);
}
