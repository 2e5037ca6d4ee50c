const { defineConfig } = require('@playwright/test');

const baseConfig = require('../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: 'screens',
  metadata: { savesScreenshots: true },
  reporter: [['list'], ['./support/ContactSheetReporter.js']],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
