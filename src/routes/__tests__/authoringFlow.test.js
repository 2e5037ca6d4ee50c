import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildLocalVideo } from '../../../dev/app/fakes/buildLocalMedia';
import { pressHardwareBack } from '../../../testUtils/deviceEvents';
import {
  buildGuidedDrafts,
  UPLOAD_RESPONSE,
} from '../../../testUtils/factories';
import {
  chooseMediaSource,
  openGoerScreen,
  pickVideo,
  writeUpdate,
} from '../../../testUtils/goerScreens';
import { enterText, pressControl } from '../../../testUtils/renderApp';

it('acceptance 10: a 90-second video is rejected with the 60-second limit message', async () => {
  const device = await writeUpdate();
  await pickVideo(device, buildLocalVideo({ durationSeconds: 90 }));

  await pressControl('Post');

  expect(
    await screen.findByText('Videos can be up to 60 seconds.'),
  ).toBeOnTheScreen();
  expect(device.services.uploader.uploads).toEqual([]);
});

it('offers to invite senders once a guided draft is published', async () => {
  await openGoerScreen('Starter set', buildGuidedDrafts());
  await pressControl('Write your first story');
  await enterText('Title', 'A midwife');
  await enterText('Step 1', 'I came for six weeks.');
  await enterText('How to pray', 'Pray for steady hands.');

  await pressControl('Publish');

  expect(
    await screen.findByRole('button', { name: 'Invite senders' }),
  ).toBeOnTheScreen();
});

it('posts a video from the recorder', async () => {
  const { serverData, services } = await writeUpdate();
  services.uploader.setHandler(() => UPLOAD_RESPONSE);
  await chooseMediaSource('Record a video');
  await pressControl('Continue');
  await pressControl('Start recording');
  await pressControl('Stop recording');

  await pressControl('Post');

  await screen.findByText('Update posted');
  expect(serverData.stories).toMatchObject([
    {
      kind: 'update',
      title: 'The roof is on',
      mediaKey: UPLOAD_RESPONSE.body.key,
    },
  ]);
});

if (Platform.OS === 'android') {
  it('keeps a recording that the hardware back button ends', async () => {
    await openGoerScreen('Post update');
    await chooseMediaSource('Record a video');
    await pressControl('Continue');
    await pressControl('Start recording');

    await pressHardwareBack();

    expect(
      await screen.findByRole('button', { name: 'Change video' }),
    ).toBeOnTheScreen();
  });
}
