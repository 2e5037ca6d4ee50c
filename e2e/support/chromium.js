const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  // Each starts a renderer process per browser context, about 1 CPU-second in all.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's own. They
  // prevent requests to Google, and changes to navigation and painting.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function findChromium() {
  const executablePath = EXECUTABLE_NAMES.map((name) =>
    which.sync(name, { nothrow: true }),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
