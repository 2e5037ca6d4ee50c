import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { captureRef } from 'react-native-view-shot';

import { draftFiles } from '../draftFiles';
import { mediaPicker } from '../mediaPicker';
import { sharing } from '../sharing';
import { uploader } from '../uploader';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describe('mediaPicker', () => {
  it.each([
    ['pickPhoto', 'openPicker'],
    ['pickAvatar', 'openPicker'],
    ['takePhoto', 'openCamera'],
  ])(
    '%s asks %s for a JPEG of at most 2048 px',
    async (methodName, libraryMethodName) => {
      await mediaPicker[methodName]();

      expect(ImageCropPicker[libraryMethodName].mock.lastCall).toMatchObject([
        {
          compressImageMaxWidth: 2048,
          compressImageMaxHeight: 2048,
          compressImageQuality: 0.8,
          forceJpg: true,
        },
      ]);
    },
  );

  it('returns a video as a file URI with its duration in whole seconds', async () => {
    ImageCropPicker.openPicker.mockResolvedValue({
      path: '/tmp/clip.mp4',
      mime: 'video/mp4',
      size: 900,
      duration: 60_900,
    });

    expect(await mediaPicker.pickVideo()).toEqual({
      status: 'picked',
      media: {
        mediaType: 'video',
        uri: 'file:///tmp/clip.mp4',
        mimeType: 'video/mp4',
        byteCount: 900,
        durationSeconds: 60,
      },
    });
  });

  it.each([
    ['E_PICKER_CANCELLED', 'cancelled'],
    ['E_NO_LIBRARY_PERMISSION', 'denied'],
    ['E_NO_CAMERA_PERMISSION', 'denied'],
    ['E_CANNOT_PROCESS_VIDEO', 'failed'],
  ])('maps %s to status %s', async (code, status) => {
    ImageCropPicker.openPicker.mockRejectedValue({ code });

    expect(await mediaPicker.pickPhoto()).toEqual({ status });
  });
});

// jest-expo backs expo-file-system with an in-memory file system.
describe('draftFiles', () => {
  function createFile(...pathSegments) {
    const file = new File(...pathSegments);
    file.create({ intermediates: true, overwrite: true });
    file.write('content');
    return file;
  }

  afterEach(() => draftFiles.deleteAllFiles());

  it('returns a name that resolves to the saved content', async () => {
    const fileName = await draftFiles.saveFile(
      createFile(Paths.cache, 'clip.mp4').uri,
    );

    expect(await new File(draftFiles.getFileUri(fileName)).text()).toBe(
      'content',
    );
  });

  it('removes a source file that the app owns', async () => {
    const recordedFile = createFile(Paths.cache, 'clip.mp4');

    await draftFiles.saveFile(recordedFile.uri);

    expect(recordedFile.exists).toBe(false);
  });

  it("keeps a source file in the user's library", async () => {
    const originalFile = createFile('file:///storage/DCIM/clip.mp4');

    await draftFiles.saveFile(originalFile.uri);

    expect(originalFile.exists).toBe(true);
  });

  it('resolves deleteFile for a file that does not exist', async () => {
    await expect(draftFiles.deleteFile('absent.mp4')).resolves.toBeUndefined();
  });

  it('deletes draft, camera and picker files in deleteAllFiles', async () => {
    const files = [
      createFile(draftFiles.getFileUri('draft.jpg')),
      createFile(Paths.cache, 'Camera', 'clip.mov'),
      createFile(
        Platform.select({
          ios: 'file:///mock/tmp/react-native-image-crop-picker/photo.jpg',
          android: 'file:///sdcard/Android/data/mock/files/Pictures/photo.jpg',
        }),
      ),
    ];

    await draftFiles.deleteAllFiles();

    expect(files.map((file) => file.exists)).toEqual([false, false, false]);
  });
});

describe('uploader', () => {
  const REQUEST = {
    url: 'https://alongside.test/media',
    token: 'token',
    uri: 'file:///clip.mp4',
    mimeType: 'video/mp4',
  };
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 413, body: '{}', headers: {} });

  it('sends an authorized multipart request that can be aborted', async () => {
    const { signal } = new AbortController();

    await uploader.uploadFile({ ...REQUEST, signal });

    expect(upload.mock.lastCall).toMatchObject([
      REQUEST.url,
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers: { Authorization: 'Bearer token' },
        signal,
      },
    ]);
  });

  it('resolves with the status and body of an error response', async () => {
    expect(await uploader.uploadFile(REQUEST)).toEqual({
      status: 413,
      body: '{}',
    });
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();
    await uploader.uploadFile({ ...REQUEST, onProgress });

    upload.mock.lastCall[1].onProgress({ bytesSent: 1, totalBytes: 4 });

    expect(onProgress).toHaveBeenCalledWith({
      sentByteCount: 1,
      totalByteCount: 4,
    });
  });
});

it('shares a captured view as a PNG file URI', async () => {
  captureRef.mockResolvedValue('/tmp/card.png');

  await sharing.shareViewAsImage({ current: {} });

  expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
