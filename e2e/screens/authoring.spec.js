import { expect } from '@playwright/test';

import {
  chooseMediaFile,
  fillUpdateText,
  getButton,
  getField,
  LONG_VIDEO_PATH,
} from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, holdRequests, setOffline } from '../support/network';
import { MEDIA_PATHS, STARTER_STORIES } from '../support/sampleContent';

const LONGEST_TITLE =
  'What the long rainy season has been teaching me about hope 🙏';

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('Starter set and story editor', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp({ account: team.goer });
  await getButton(page, 'Starter set').click();
  await captureWhenVisible(page, 'What I need', 'Starter set, new');

  await getButton(page, 'Write your first story').click();
  await captureWhenVisible(page, 'Add a photo', 'Story editor');

  await getButton(page, 'Publish').click();
  await getField(page, 'Title').fill(LONGEST_TITLE);
  await page
    .getByText('Tell your senders how to pray.')
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'Story editor, errors');

  await getButton(page, 'Close').click();
  await captureWhenVisible(page, 'Keep your edits?', 'Story editor, leaving');

  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Step 1').fill(STARTER_STORIES[0].steps[0]);
  await getField(page, 'How to pray').fill(STARTER_STORIES[0].prayerPrompt);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Dismiss').click();
  await captureWhenVisible(page, 'Hold and drag', 'Starter set');

  await getButton(page, 'Reorder').click();
  await captureWhenVisible(page, 'Done', 'Starter set, reordering');

  await getButton(page, 'Done').click();
  await getButton(page, `Options for ${LONGEST_TITLE}`).click();
  await captureWhenVisible(page, 'Preview as a sender', 'Story options');

  await getButton(page, 'Return to draft').click();
  await captureWhenVisible(
    page,
    'your only published story',
    'Return to draft',
  );
});

test('Update composer', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp({ account: team.goer });
  await getButton(page, 'Post update').click();
  await captureWhenVisible(page, 'New update', 'Update composer');

  await fillUpdateText(page);
  await getButton(page, 'Add photo or video').click();
  await captureWhenVisible(page, 'Record a video', 'Media sources');

  await chooseMediaFile(page, 'video', LONG_VIDEO_PATH);
  await captureScreen(page, 'Video too long');

  await getButton(page, 'Post').click();
  await captureWhenVisible(page, 'Videos can be up to', 'Video rejected');

  await chooseMediaFile(page, 'photo', MEDIA_PATHS.photo);
  await setOffline(page, true);
  await getButton(page, 'Post').click();
  await captureWhenVisible(
    page,
    'needs a connection',
    'Update composer, offline',
  );

  await setOffline(page, false);
  await failRequests(page, 'POST /media');
  await getButton(page, 'Post').click();
  await captureWhenVisible(page, "Your photo didn't send", 'Upload failed');

  await holdRequests(page, 'POST /media');
  await getButton(page, 'Retry').click();
  await captureWhenVisible(page, 'Sending your photo', 'Uploading');
});

test('Updates and video recorder', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp({ account: team.goer });
  await getButton(page, /Updates/).click();
  await captureWhenVisible(page, 'No updates yet', 'Updates, empty');

  await backend.postUpdate(team, { title: LONGEST_TITLE });
  await backend.postUpdate(team, { mediaType: 'photo' });
  await getButton(page, 'Post an update').click();
  await getButton(page, 'Add photo or video').click();
  await getButton(page, 'Record a video').click();
  await captureWhenVisible(
    page,
    'Record a short video',
    'Recorder, permission',
  );

  await page.evaluate(() =>
    window.services.camera.setPermissionResponse('microphone', 'denied'),
  );
  await getButton(page, 'Continue').click();
  await captureWhenVisible(
    page,
    'The microphone is off',
    'Recorder, no microphone',
  );

  await getButton(page, 'Start recording').click();
  await captureWhenVisible(page, /0:\d\d left/, 'Recording');

  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Change video')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, /^Keep for later/).click();
  await expect(getButton(page, 'Continue your draft')).toBeVisible();
  await captureScreen(page, 'Updates');
});
