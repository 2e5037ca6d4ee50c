// Composes docs/images from the output of `npm run screenshots`.
const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { chromium } = require('@playwright/test');

const { launchOptions } = require('../support/chromium');
const { renderFigures } = require('../support/renderFigures');

const { STRIPS } = require('./strips');

async function buildDocImages() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    viewport: { width: 2000, height: 1000 },
    deviceScaleFactor: 1.25,
  });
  await page.goto(pathToFileURL(path.join(__dirname, 'strip.html')).href);
  const strip = page.getByRole('main');

  for (const [stripName, captionsByPath] of Object.entries(STRIPS)) {
    const figures = Object.entries(captionsByPath).map(
      ([capturePath, caption]) => ({
        caption,
        url: pathToFileURL(`build/screenshots/${capturePath}.png`).href,
      }),
    );
    await strip.evaluate(
      (element, name) => element.setAttribute('class', name),
      stripName,
    );
    await strip.evaluate(renderFigures, figures);
    await strip.screenshot({
      path: `docs/images/${stripName}.webp`,
      quality: 90,
      omitBackground: true,
    });
  }
  await browser.close();
}

buildDocImages();
