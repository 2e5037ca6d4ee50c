import { expect } from '@playwright/test';

import { restartApp, startSession } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/network';

/** Runs in the page. The preview keeps its secure storage under this key prefix. */
function failSecureStorageReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function getUnprotectedItem(key) {
    if (key.startsWith('preview.secure.')) {
      throw new Error('Read error injected by the test');
    }
    return getItem.call(this, key);
  };
}

test('Startup without data', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp();
  const releaseRequests = await holdRequests(page, 'GET /teams', {
    failsOnRelease: true,
  });
  await startSession(page, team.goer);
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'First load', 'Alongside');

  releaseRequests();
  await captureScreen(page, 'First load, error', "This didn't load");

  await page.addInitScript(failSecureStorageReads);
  await restartApp(page);
  await captureScreen(page, 'Session unreadable', 'secure storage');
});

test('Covers before the stories arrive', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [{}] });
  const page = await openApp({
    account: await backend.createAccount({ displayName: 'Ruth' }),
    link: team.invite.url,
  });
  await expect(page.getByText('Hannah invited you')).toBeVisible();
  const releaseRequests = await holdRequests(page, 'GET /stories', {
    failsOnRelease: true,
  });
  await pressButton(page, 'Join');
  await captureScreen(page, 'Covers, loading stories', 'Loading stories');

  releaseRequests();
  await captureScreen(page, 'Covers, stories failed', "haven't loaded yet");
});
