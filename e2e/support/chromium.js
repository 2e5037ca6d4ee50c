import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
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

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: ['--disable-background-networking', '--disable-gpu'],
};
