import fs from 'node:fs';

const AXE_SOURCE = fs.readFileSync(
  require.resolve('axe-core/axe.min.js'),
  'utf8',
);

/** Runs in the page, and returns only the failures: axe's whole result is slow to serialize. */
async function runAxe() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Injects axe once per document, because compiling it costs more than a run. */
export async function findAccessibilityViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(runAxe);
}
