import fs from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';
import { renderFigures } from './renderFigures';
import { SCREEN_VARIANTS } from './screenVariants';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SCREENS_PER_SHEET = 10;
const SHEET_HTML = `
  <style>
    body { display: flex; flex-wrap: wrap; gap: 14px; width: fit-content; max-width: 1856px; margin: 0; padding: 16px; background: #3b4348; }
    figure { display: flex; flex-direction: column-reverse; width: 360px; margin: 0; }
    figcaption { padding-bottom: 6px; color: white; font: 600 18px sans-serif; }
  </style>`;

const toFileName = (name) => name.toLowerCase().replace(/[^\p{L}\d]+/gu, '-');

function listScreens(fileSuite, variantName) {
  const prefix = `${variantName}/`;
  return fileSuite
    .allTests()
    .flatMap(({ results }) => results.at(-1)?.attachments ?? [])
    .filter(({ name }) => name.startsWith(prefix))
    .map(({ name, body }) => ({
      name: name.slice(prefix.length),
      base64: body.toString('base64'),
    }));
}

async function saveVariant(page, screens, variantPath) {
  fs.mkdirSync(variantPath, { recursive: true });
  for (const { name, base64 } of screens) {
    fs.writeFileSync(
      path.join(variantPath, `${toFileName(name)}.png`),
      base64,
      'base64',
    );
  }
  for (let index = 0; index < screens.length; index += SCREENS_PER_SHEET) {
    const sheetPath = `${variantPath}-${index / SCREENS_PER_SHEET + 1}.png`;
    const figures = screens
      .slice(index, index + SCREENS_PER_SHEET)
      .map(({ name, base64 }) => ({
        caption: name,
        url: `data:image/png;base64,${base64}`,
      }));
    await page.locator('body').evaluate(renderFigures, figures);
    await page.locator('body').screenshot({ path: sheetPath });
    process.stdout.write(`${sheetPath}\n`);
  }
}

/** Saves the images of `captureScreen` as SPEC/VARIANT/NAME.png, and sheets as SPEC/VARIANT-N.png. */
export default class ContactSheetReporter {
  onBegin(config, rootSuite) {
    this.fileSuites = rootSuite.suites.flatMap(({ suites }) => suites);
  }

  async onEnd() {
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage({
      viewport: { width: 1900, height: 1800 },
    });
    await page.setContent(`<!doctype html>${SHEET_HTML}`);
    for (const fileSuite of this.fileSuites) {
      const specDirectory = path.join(
        OUTPUT_DIRECTORY,
        path.basename(fileSuite.title, '.spec.js'),
      );
      fs.rmSync(specDirectory, { recursive: true, force: true });
      for (const variantName of Object.keys(SCREEN_VARIANTS)) {
        await saveVariant(
          page,
          listScreens(fileSuite, variantName),
          path.join(specDirectory, variantName),
        );
      }
    }
    await browser.close();
  }
}
