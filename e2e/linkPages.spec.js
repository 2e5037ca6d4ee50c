import { expect } from '@playwright/test';

import { test } from './support/fixtures';

function getOpenAppLink(page) {
  return page.getByRole('link', { name: 'Open Alongside' });
}

test('the join page shows the code in two groups', async ({
  backend,
  page,
}) => {
  await page.goto(`${backend.url}/join#K7MQ4XRA`);

  await expect(page.getByText('K7MQ 4XRA')).toBeVisible();
});

for (const [path, expectedAppUrl] of [
  ['/join#K7MQ4XRA', 'alongside://join#K7MQ4XRA'],
  ['/join#k7mq 4xra.', 'alongside://join#K7MQ4XRA'],
  ['/sign-in#aB3_-x', 'alongside://sign-in#aB3_-x'],
]) {
  test(`${path} links to ${expectedAppUrl}`, async ({ backend, page }) => {
    await page.goto(backend.url + path);

    await expect(getOpenAppLink(page)).toHaveAttribute('href', expectedAppUrl);
  });
}

for (const [path, expectedText] of [
  ['/join', 'Have your code ready'],
  ['/join#K7MQ4XR', 'Have your code ready'],
  ['/sign-in', 'Use the number in your email instead.'],
]) {
  test(`${path} shows instructions and no app link`, async ({
    backend,
    page,
  }) => {
    await page.goto(backend.url + path);

    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(getOpenAppLink(page)).toBeHidden();
  });
}

test('the join page never sends the code to the server', async ({
  backend,
  page,
}) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto(`${backend.url}/join#K7MQ4XRA`);

  const dynamicUrls = requestUrls.filter(
    (url) => !url.startsWith(`${backend.url}/static/`),
  );
  expect(dynamicUrls).toEqual([`${backend.url}/join`]);
});
