import { expect } from '@playwright/test';

import { test } from './support/fixtures';

async function openTools(openApp) {
  const page = await openApp({ hasTools: true });
  await page.getByRole('button', { name: 'Tools' }).click();
  return page.getByRole('complementary', { name: 'Development tools' });
}

test('a test login signs in with one tap', async ({ openApp }) => {
  const tools = await openTools(openApp);

  await tools.getByRole('button', { name: 'New account' }).click();

  await expect(tools.getByText(/^new\d+@example\.org$/)).toBeVisible();
});
