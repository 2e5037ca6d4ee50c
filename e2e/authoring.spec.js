import { expect } from '@playwright/test';

import { restartApp } from './support/app';
import {
  chooseMediaFile,
  fillUpdateText,
  LONG_VIDEO_PATH,
} from './support/authoring';
import { getButton, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { MEDIA_PATHS, UPDATE } from './support/sampleContent';

let team;
let page;

async function listStories(backend, kind) {
  const stories = await backend.sendRequest('GET /stories', {
    account: team.goer,
  });
  return stories.filter((story) => story.kind === kind);
}

async function writeUpdateAndOpenMediaSheet() {
  await pressButton(page, 'Post update');
  await fillUpdateText(page);
  await pressButton(page, 'Add photo or video');
}

test.beforeEach(async ({ backend, openApp }) => {
  team = await backend.createTeam();
  page = await openApp({ account: team.goer });
});

test('acceptance 10: a 90-second video is rejected with the 60-second limit message', async ({
  backend,
}) => {
  await writeUpdateAndOpenMediaSheet();
  await chooseMediaFile(page, 'video', LONG_VIDEO_PATH);

  await pressButton(page, 'Post');

  await expect(page.getByText('Videos can be up to 60 seconds.')).toBeVisible();
  expect(await listStories(backend, 'update')).toEqual([]);
});

test('posts a photo update that was written before a restart', async ({
  backend,
}) => {
  await writeUpdateAndOpenMediaSheet();
  await chooseMediaFile(page, 'photo', MEDIA_PATHS.photo);
  await restartApp(page);
  await pressButton(page, /Post update/);

  await pressButton(page, 'Post');

  await expect(page.getByText('Update posted')).toBeVisible();
  expect(await listStories(backend, 'update')).toMatchObject([
    { title: UPDATE.title, mediaType: 'photo' },
  ]);
});

test('posts a recorded video', async ({ backend }) => {
  await writeUpdateAndOpenMediaSheet();
  await pressButton(page, 'Record a video');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');

  await pressButton(page, 'Post');

  await expect(page.getByText('Update posted')).toBeVisible();
  expect(await listStories(backend, 'update')).toMatchObject([
    { mediaType: 'video' },
  ]);
});

test('saves the order after a starter story is dragged', async ({
  backend,
}) => {
  const [firstStory, secondStory] = team.stories;
  await pressButton(page, 'Starter set');
  const target = await getButton(
    page,
    new RegExp(`^${secondStory.title}`),
  ).boundingBox();

  await getButton(page, new RegExp(`^${firstStory.title}`)).hover();
  await page.mouse.down();
  // The haptic marks the end of the long press.
  await page.waitForFunction(
    () => window.services.haptics.playedEffects.length > 0,
  );
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height * 0.8,
    { steps: 20 },
  );
  await page.mouse.up();

  await expect
    .poll(() => listStories(backend, 'starter'))
    .toContainEqual(expect.objectContaining({ id: firstStory.id, order: 1 }));
});
