import { findBundleViolations } from '../findBundleViolations';

const BUNDLE = {
  byteCount: 6_000_000,
  sources: ['/index.js', '/node_modules/library/dev/index.js'],
};

it('accepts a bundle of production sources at the size limit', () => {
  expect(findBundleViolations(BUNDLE)).toEqual([]);
});

it.each(['/dev/app/index.js', '/testUtils/factories.js'])(
  'reports the source %s',
  (source) => {
    const violations = findBundleViolations({
      ...BUNDLE,
      sources: [...BUNDLE.sources, source],
    });

    expect(violations).toEqual([expect.stringContaining(source)]);
  },
);

it('reports a bundle over the size limit', () => {
  const violations = findBundleViolations({ ...BUNDLE, byteCount: 6_000_001 });

  expect(violations).toEqual([expect.stringContaining('MAX_BUNDLE_BYTES')]);
});

it('reports sources in an unknown path format', () => {
  const violations = findBundleViolations({
    ...BUNDLE,
    sources: ['../../index.js'],
  });

  expect(violations).toEqual([expect.stringContaining('ENTRY_SOURCE')]);
});
