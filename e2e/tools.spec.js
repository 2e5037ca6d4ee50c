import { expect } from '@playwright/test';

import { pressButton } from './support/controls';
import { test } from './support/fixtures';

async function openTools(openApp) {
  const page = await openApp({ hasTools: true });
  await pressButton(page, 'Tools');
  return page.getByRole('complementary', { name: 'Development tools' });
}

test('a test login signs in with one tap', async ({ openApp }) => {
  const tools = await openTools(openApp);

  await pressButton(tools, 'New account');

  await expect(tools.getByText(/^new\d+@example\.org$/)).toBeVisible();
});
