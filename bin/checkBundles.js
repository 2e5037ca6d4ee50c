// Exports the iOS and Android bundles to build/bundles, and checks their sources and sizes.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const { findBundleViolations } = require('./findBundleViolations');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['ios', 'android'];

// The Hermes compiler for Linux is built for x64 only.
const CAN_COMPILE_BYTECODE =
  process.platform !== 'linux' || process.arch === 'x64';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function exportBundles() {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      `--output-dir=${OUTPUT_DIRECTORY}`,
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readBundle(platform) {
  const { fileMetadata } = readJson(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  return {
    byteCount: statSync(bundlePath).size,
    sources: readJson(`${bundlePath}.map`).sources,
  };
}

exportBundles();

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${(bundle.byteCount / 1e6).toFixed(2)} MB from ${bundle.sources.length} sources`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
