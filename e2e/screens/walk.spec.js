import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { restartApp } from '../support/app';
import { fillUpdateText, getButton, getField } from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, setOffline } from '../support/network';
import { getTeamCover, openPrayerStep } from '../support/storyWalk';

const LANDSCAPE_PHOTO_PATH = path.join(__dirname, '../support/landscape.jpg');

const buildText = (length) =>
  'The nearest hospital is four hours down the valley road. '
    .repeat(10)
    .slice(0, length)
    .trim();

async function captureWhenVisible(page, text, name) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

test('Covers and a starter story', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const otherTeam = await backend.createTeam({
    name: 'Oasis Language School',
    goerName: 'Tom',
    stories: [{ title: 'Learning to listen', scene: 'desert' }],
  });
  const sender = await backend.createSender(team);
  await backend.joinTeam(sender, otherTeam);
  await backend.createStretch(sender, team);
  await backend.postUpdate(otherTeam, { scene: 'desert' });
  const page = await openApp({ account: sender });
  await page.evaluate(() => {
    const { appState, notifications } = window.services;
    appState.setForeground(false);
    notifications.setPermission('granted');
    appState.setForeground(true);
  });
  await captureWhenVisible(page, 'New update', 'Covers');

  await getTeamCover(page, team).click();
  await getButton(page, 'Next').click();
  await captureWhenVisible(page, team.stories[0].steps[1], 'Story walk');

  await getButton(page, 'Next').click();
  await captureWhenVisible(page, 'How to pray', 'How to pray');

  await setOffline(page, true);
  await getButton(page, 'I prayed').click();
  await captureWhenVisible(page, 'Your prayer is saved', 'Saved offline');
});

test('Updates and the story list', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const sender = await backend.createSender(team);
  await backend.recordPrayer(sender, team.stories[0]);
  const video = await backend.postUpdate(team, {
    mediaType: 'video',
    title: 'A quick look inside',
  });
  const { key: mediaKey } = await backend.sendRequest('POST /media', {
    account: team.goer,
    params: { purpose: 'story' },
    multipart: { file: fs.createReadStream(LANDSCAPE_PHOTO_PATH) },
  });
  await backend.postUpdate(team, { mediaKey });
  const page = await openApp({ account: sender });

  const restoreMedia = await failRequests(page, 'GET /media/{key}/full.jpg');
  await getTeamCover(page, team).click();
  await captureWhenVisible(page, "The photo didn't load", 'Photo failed');

  await restoreMedia();
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('walk-picture')).toBeVisible();
  await captureScreen(page, 'Landscape photo');

  await getButton(page, 'Close').click();
  await getButton(page, 'All stories from Hannah').click();
  await captureWhenVisible(page, 'Get to know Hannah', 'Story list');

  await page.getByRole('button', { name: video.title }).click();
  await expect(getButton(page, 'Play video')).toBeVisible();
  await captureScreen(page, 'Video update');

  await getButton(page, 'Report this story').click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'Report a story');

  await getButton(page, 'Cancel').click();
  await backend.sendRequest(`DELETE /stories/${video.id}`, {
    account: team.goer,
  });
  await captureWhenVisible(page, "This story isn't available", 'Story removed');
});

test('Longest text', async ({ backend, openApp }) => {
  const team = await backend.createTeam({
    name: 'The Upper Valley Mothers and Children Community Health Team',
    goerName: 'Hannah and Bartholomew Featherstonehaugh',
    stories: [
      {
        title: buildText(60),
        steps: [buildText(300)],
        prayerPrompt: buildText(300).replace('The', 'Our'),
        scene: 'desert',
      },
    ],
  });
  const page = await openApp({ account: await backend.createSender(team) });

  await openPrayerStep(page, team);
  await getField(page, 'Note').fill(buildText(510));
  await page.getByText('510 / 500').scrollIntoViewIfNeeded();
  await captureScreen(page, 'Note too long');

  await getButton(page, 'Previous step').click();
  await captureWhenVisible(page, 'Know the work', 'Longest step');

  await getButton(page, 'Close').click();
  await captureWhenVisible(page, 'unfinished note', 'Longest cover');
});

test('Covers without stories', async ({ backend, openApp }) => {
  const closedTeam = await backend.createTeam({ stories: [{}] });
  const waitingTeam = await backend.createTeam({
    stories: [{}],
    invite: { requiresApproval: true },
  });
  const sender = await backend.createSender(waitingTeam);
  await backend.joinTeam(sender, closedTeam);
  const page = await openApp({ account: sender });
  const [story] = closedTeam.stories;
  const { title, steps, prayerPrompt, scene } = story;

  await backend.sendRequest(`PUT /stories/${story.id}`, {
    account: closedTeam.goer,
    data: { title, steps, prayerPrompt, scene, status: 'draft' },
  });
  await captureWhenVisible(page, 'No stories yet', 'Waiting and no stories');

  await backend.sendRequest(`DELETE /memberships/${sender.membershipId}`, {
    account: sender,
  });
  await backend.sendRequest('DELETE /me', { account: closedTeam.goer });
  await expect(page.getByText('This team has closed')).toBeVisible();
  const restoreTeams = await failRequests(page, 'GET /teams');
  await restartApp(page);
  await captureWhenVisible(
    page,
    "couldn't check",
    'Closed team and failed refresh',
  );

  await restoreTeams();
  await getButton(page, 'Dismiss this cover').click();
  await getButton(page, 'Dismiss team').click();
  await captureWhenVisible(page, 'Ask your goer', 'Covers empty');
});

test("A goer's preview", async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [{}] });
  const page = await openApp({ account: team.goer });

  await getButton(page, 'Post update').click();
  await fillUpdateText(page);
  await getButton(page, 'Preview').click();
  await getButton(page, 'Next').click();
  await captureWhenVisible(page, 'Close preview', 'Preview');
});
