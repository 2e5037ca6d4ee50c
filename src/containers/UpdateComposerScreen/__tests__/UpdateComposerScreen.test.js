import { act, screen } from '@testing-library/react-native';

import { buildLocalVideo } from '../../../../dev/app/fakes/buildLocalMedia';
import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import { advanceTimers } from '../../../../testUtils/deviceEvents';
import { buildStory } from '../../../../testUtils/factories';
import { addStoryHandlers } from '../../../../testUtils/goerHandlers';
import {
  chooseMediaSource,
  openGoerScreen,
  pickVideo,
  writeUpdate,
} from '../../../../testUtils/goerScreens';
import {
  chooseSheetAction,
  enterText,
  pressControl,
  reopenApp,
} from '../../../../testUtils/renderApp';

async function startVideoUpload() {
  const device = await writeUpdate();
  await pickVideo(device, buildLocalVideo({ byteCount: 9_400_000 }));
  await pressControl('Post');
  return { device, upload: device.services.uploader.getLatest() };
}

describe('before posting', () => {
  it('flags a long video as soon as it is picked, with its duration and size', async () => {
    const device = await openGoerScreen('Post update');

    await pickVideo(
      device,
      buildLocalVideo({ durationSeconds: 90, byteCount: 9_400_000 }),
    );

    expect(screen.getByText('This video is too long')).toBeOnTheScreen();
    expect(screen.getByText('1:30 · 9.4 MB')).toBeOnTheScreen();
  });

  it('rejects a video over 100 MB with the size message', async () => {
    const device = await openGoerScreen('Post update');
    await pickVideo(device, buildLocalVideo({ byteCount: 120_000_000 }));

    await pressControl('Post');

    expect(
      await screen.findByText('Videos can be up to 100 MB.'),
    ).toBeOnTheScreen();
  });

  it('links to the system settings when photo access is denied', async () => {
    const { services } = await openGoerScreen('Post update');
    services.mediaPicker.setNextResult({ status: 'denied' });
    await chooseMediaSource('Choose a photo');

    await pressControl('Open Settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });
});

describe('posting', () => {
  it('says that it needs a connection when offline', async () => {
    const { services } = await writeUpdate();
    await act(async () => services.network.setOnline(false));

    await pressControl('Post');

    expect(screen.getByText('Posting needs a connection')).toBeOnTheScreen();
  });

  it('shows the bytes sent', async () => {
    const { upload } = await startVideoUpload();

    act(() => upload.emitProgress(6_100_000, 9_400_200));

    expect(screen.getByText('6.1 of 9.4 MB')).toBeOnTheScreen();
  });

  it('keeps the video when the goer stops the upload', async () => {
    const { upload } = await startVideoUpload();

    await pressControl('Stop and keep as draft');

    expect(upload.request.signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Change video' })).toBeEnabled();
  });

  it('offers Retry after a restart interrupted the upload', async () => {
    const { device } = await startVideoUpload();

    await reopenApp(device);
    await pressControl(/Post update/);

    expect(await screen.findByText("Your video didn't send")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('posts the text alone after a failed upload', async () => {
    const { device, upload } = await startVideoUpload();
    await act(async () => upload.emitNetworkError());

    await pressControl('Post without the video');

    await screen.findByText('Update posted');
    expect(device.serverData.stories).toMatchObject([
      { title: 'The roof is on', mediaKey: null },
    ]);
  });

  it('leaves the composer and erases its file when the session is rejected', async () => {
    const { device, upload } = await startVideoUpload();

    await act(async () => upload.emitResponse({ status: 401, body: {} }));

    await screen.findByText("You've been signed out");
    expect(screen.queryByLabelText('Caption')).toBeNull();
    expect(device.services.draftFiles.files.size).toBe(0);
  });

  it('sends the same id on a second attempt', async () => {
    const device = await writeUpdate();
    device.api.setHandler('createStory', buildUnavailableResponse);
    await pressControl('Post');
    await screen.findByText(/can't do that right now/);
    addStoryHandlers(device);

    await pressControl('Post');

    await screen.findByText('Update posted');
    const [firstRequest, secondRequest] = device.api.getRequests('createStory');
    expect(secondRequest.body.id).toBe(firstRequest.body.id);
  });
});

describe('the recorder', () => {
  async function openRecorder(deniedDevice) {
    const { services } = await openGoerScreen('Post update');
    if (deniedDevice) {
      services.camera.setPermissionResponse(deniedDevice, 'denied');
    }
    await chooseMediaSource('Record a video');
    await pressControl('Continue');
    return services;
  }

  it('counts down from 60 seconds', async () => {
    await openRecorder();
    await pressControl('Start recording');

    await advanceTimers(3000);

    expect(screen.getByText('0:57 left')).toBeOnTheScreen();
  });

  it('stops and keeps the video when a link opens another screen', async () => {
    const { draftFiles, links } = await openRecorder();
    const saveFile = jest.spyOn(draftFiles, 'saveFile');
    await pressControl('Start recording');

    await act(async () => links.emitUrl('alongside://join#K7MQ4XRA'));

    expect(saveFile).toHaveBeenCalledTimes(1);
  });

  it('flips to the front camera', async () => {
    await openRecorder();

    await pressControl('Flip camera');

    expect(screen.getByTestId('video-recorder')).toHaveProp('facing', 'front');
  });

  it('explains a camera that does not start', async () => {
    const { camera } = await openRecorder();

    await act(async () => camera.setUnavailable());

    expect(screen.getByText(/Another app may be using it/)).toBeOnTheScreen();
  });

  it('starts an unavailable camera again on Retry', async () => {
    const { camera } = await openRecorder();
    await act(async () => camera.setUnavailable());
    camera.setUnavailable(false);

    await pressControl('Retry');

    expect(
      screen.getByRole('button', { name: 'Start recording' }),
    ).toBeEnabled();
  });

  it('explains a denied camera', async () => {
    await openRecorder('camera');

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  });

  it('records without sound when the microphone is denied', async () => {
    await openRecorder('microphone');

    expect(screen.getByTestId('video-recorder')).toHaveProp('isMuted', true);
  });
});

describe('a posted update', () => {
  const update = buildStory({
    kind: 'update',
    title: 'The rof is on',
    mediaKey: 'media-1',
    mediaType: 'photo',
  });

  it('is corrected in place, with its photo kept', async () => {
    const { serverData } = await openGoerScreen(/Updates/, [update]);
    await pressControl(/^The rof is on/);
    await enterText('Title', 'The roof is on');

    await pressControl('Save changes');

    await screen.findByText('Changes saved');
    expect(serverData.stories).toEqual([
      { ...update, title: 'The roof is on' },
    ]);
  });

  it('is deleted after a confirmation', async () => {
    await openGoerScreen(/Updates/, [update]);
    await pressControl('Options for The rof is on');
    await chooseSheetAction('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
  });
});
