const MAX_BUNDLE_BYTES = 6_000_000;

// Metro lists sources relative to the project root, with a leading slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|testUtils)\//;
const ENTRY_SOURCE = '/index.js';

/** Returns one message for each reason that a bundle cannot ship. */
function findBundleViolations({ byteCount, sources }) {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `sources include the development file ${source}`);

  // A change in Metro's path format would otherwise disable the check above.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`sources do not include ENTRY_SOURCE=${ENTRY_SOURCE}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(
      `byteCount=${byteCount} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    );
  }
  return violations;
}

module.exports = { findBundleViolations };
