import { expect } from '@playwright/test';

import {
  chooseMediaFile,
  fillUpdateText,
  LONG_VIDEO_PATH,
} from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import {
  closeSheet,
  getButton,
  getField,
  pressButton,
  scrollToText,
} from '../support/controls';
import { test } from '../support/fixtures';
import { failRequests, holdRequests, setOffline } from '../support/network';
import { MEDIA_PATHS, STARTER_STORIES, UPDATE } from '../support/sampleContent';

const LONGEST_TITLE =
  'What the long rainy season has been teaching me about hope 🙏';

test('Starter set and story editor', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp({ account: team.goer });
  await pressButton(page, 'Starter set');
  await captureScreen(page, 'Starter set, new', 'What I need');

  await pressButton(page, 'Write your first story');
  await captureScreen(page, 'Story editor', 'Add a photo');

  await pressButton(page, 'Publish');
  await getField(page, 'Title').fill(LONGEST_TITLE);
  await scrollToText(page, 'Tell your senders how to pray.');
  await captureScreen(page, 'Story editor, errors', 'Write at least one step');

  await pressButton(page, 'Close');
  await captureScreen(page, 'Story editor, leaving', 'Keep your edits?');

  await closeSheet(page, 'Cancel');
  await getField(page, 'Step 1').fill(STARTER_STORIES[0].steps[0]);
  await getField(page, 'How to pray').fill(STARTER_STORIES[0].prayerPrompt);
  await pressButton(page, 'Publish');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'Starter set', 'Hold and drag');

  await pressButton(page, 'Reorder');
  await captureScreen(page, 'Starter set, reordering', 'Done');

  await pressButton(page, 'Done');
  await pressButton(page, `Options for ${LONGEST_TITLE}`);
  await captureScreen(page, 'Story options', 'Preview as a sender');

  await pressButton(page, 'Return to draft');
  await captureScreen(page, 'Return to draft', 'your only published story');
});

test('Update composer', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp({ account: team.goer });
  await pressButton(page, 'Post update');
  await captureScreen(page, 'Update composer', 'New update');

  await fillUpdateText(page);
  await pressButton(page, 'Add photo or video');
  await captureScreen(page, 'Media sources', 'Record a video');

  await page.evaluate(() =>
    window.services.camera.setPermission('camera', 'denied'),
  );
  await pressButton(page, 'Record a video');
  await captureScreen(page, 'Recorder, denied', 'The camera is off');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add photo or video');
  await chooseMediaFile(page, 'video', LONG_VIDEO_PATH);
  await captureScreen(page, 'Video too long', 'This video is too long');

  await pressButton(page, 'Post');
  await captureScreen(page, 'Video rejected', 'Videos can be up to');

  await chooseMediaFile(page, 'photo', MEDIA_PATHS.photo);
  await setOffline(page, true);
  await pressButton(page, 'Post');
  await captureScreen(page, 'Update composer, offline', 'needs a connection');

  await setOffline(page, false);
  await failRequests(page, 'POST /media');
  await pressButton(page, 'Post');
  await captureScreen(page, 'Upload failed', "Your photo didn't send");

  await holdRequests(page, 'POST /media');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'Uploading', 'Sending your photo');
});

test('Updates and video recorder', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp({ account: team.goer });
  await pressButton(page, /Updates/);
  await captureScreen(page, 'Updates, empty', 'No updates yet');

  await backend.postUpdate(team, { title: LONGEST_TITLE });
  const update = await backend.postUpdate(team, { mediaType: 'photo' });
  await pressButton(page, 'Post an update');
  await pressButton(page, 'Add photo or video');
  await pressButton(page, 'Record a video');
  await captureScreen(page, 'Recorder, permission', 'Record a short video');

  await page.evaluate(() =>
    window.services.camera.setPermissionResponse('microphone', 'denied'),
  );
  await pressButton(page, 'Continue');
  await captureScreen(page, 'Recorder, no microphone', 'The microphone is off');

  await pressButton(page, 'Start recording');
  await captureScreen(page, 'Recording', /0:\d\d left/);

  await pressButton(page, 'Stop recording');
  await expect(getButton(page, 'Change video')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, /^Keep for later/);
  await captureScreen(page, 'Updates', 'Continue your draft');

  await pressButton(page, `Options for ${UPDATE.title}`);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'Delete an update', 'prayers and notes stay');

  await closeSheet(page, 'Cancel');
  await pressButton(page, new RegExp(`^${UPDATE.title}`));
  await captureScreen(page, 'Edit update', 'Save changes');

  await backend.sendRequest(`DELETE /stories/${update.id}`, {
    account: team.goer,
  });
  await captureScreen(page, 'Edit update, deleted', 'on another device');
});
