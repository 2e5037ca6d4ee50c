import fs from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { fillUpdateText } from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getField,
  pressButton,
  scrollToText,
} from '../support/controls';
import { test } from '../support/fixtures';
import { failRequests, setOffline } from '../support/network';
import { getTeamCover, openPrayerStep } from '../support/storyWalk';
import { createSenderWithStretch, openAppAt } from '../support/stretches';

const LANDSCAPE_PHOTO_PATH = path.join(__dirname, '../support/landscape.jpg');

const buildText = (length) =>
  'The nearest hospital is four hours down the valley road. '
    .repeat(10)
    .slice(0, length)
    .trim();

test('Covers and a starter story', async ({ backend, openApp }) => {
  const { account, team } = await createSenderWithStretch(backend, {
    prayedDates: ['2099-03-02', '2099-03-03', '2099-03-04', '2099-03-05'],
    teamOptions: { stories: [{}] },
  });
  const otherTeam = await backend.createTeam({
    name: 'Oasis Language School',
    goerName: 'Tom',
    stories: [{}],
  });
  await backend.joinTeam(account, otherTeam);
  await backend.postUpdate(otherTeam, {
    title: 'Twelve new students',
    scene: 'desert',
  });
  const page = await openAppAt(openApp, { account, now: '2099-03-06T07:00Z' });
  await captureScreen(page, 'Covers', 'New update');

  await getTeamCover(page, team).click();
  await pressButton(page, 'Next');
  await captureScreen(page, 'Story walk', team.stories[0].steps[1]);

  await pressButton(page, 'Next');
  await getField(page, 'Note').fill(
    'Praying for you this morning. We are so proud of you.',
  );
  await getField(page, 'Note').blur();
  await captureScreen(page, 'How to pray', 'How to pray');

  await setOffline(page, true);
  await pressButton(page, 'I prayed');
  await captureScreen(page, 'Saved offline', 'Your prayer is saved');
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
  await captureScreen(page, 'Photo failed', "The photo didn't load");

  await restoreMedia();
  await pressButton(page, 'Retry');
  await expect(page.getByTestId('walk-picture')).toBeVisible();
  await captureScreen(page, 'Landscape photo', 'After nine days');

  await pressButton(page, 'Close');
  await pressButton(page, 'All stories from Hannah');
  await captureScreen(page, 'Story list', 'Get to know Hannah');

  await page.getByRole('button', { name: video.title }).click();
  await expect(getButton(page, 'Play video')).toBeVisible();
  await captureScreen(page, 'Video update', 'A quick look inside');

  await pressButton(page, 'Report this story');
  await captureScreen(page, 'Report a story', 'Report this story?');

  await pressButton(page, 'Cancel');
  await backend.sendRequest(`DELETE /stories/${video.id}`, {
    account: team.goer,
  });
  await captureScreen(page, 'Story removed', "This story isn't available");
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
  await scrollToText(page, '510 / 500');
  await captureScreen(page, 'Note too long', '510 / 500');

  await pressButton(page, 'Previous step');
  await captureScreen(page, 'Longest step', 'Know the work');

  await pressButton(page, 'Close');
  await captureScreen(page, 'Longest cover', 'unfinished note');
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
  await captureScreen(page, 'Waiting and no stories', 'No stories yet');

  await backend.sendRequest(`DELETE /memberships/${sender.membershipId}`, {
    account: sender,
  });
  await backend.sendRequest('DELETE /me', { account: closedTeam.goer });
  await expect(page.getByText('This team has closed')).toBeVisible();
  const restoreTeams = await failRequests(page, 'GET /teams');
  await setOffline(page, true);
  await setOffline(page, false);
  await captureScreen(page, 'Closed team and failed refresh', "couldn't check");

  await restoreTeams();
  await pressButton(page, 'Dismiss this cover');
  await pressButton(page, 'Dismiss team');
  await captureScreen(page, 'Covers empty', 'Ask your goer');
});

test("A goer's preview", async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [{}] });
  const page = await openApp({ account: team.goer });

  await pressButton(page, 'Post update');
  await fillUpdateText(page);
  await pressButton(page, 'Preview');
  await pressButton(page, 'Next');
  await captureScreen(page, 'Preview', 'Close preview');
});
