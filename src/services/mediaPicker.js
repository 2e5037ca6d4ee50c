import ImageCropPicker from 'react-native-image-crop-picker';

import { convertToFileUri } from './convertToFileUri';

const MAX_PHOTO_SIZE_PX = 2048;
const AVATAR_SIZE_PX = 1024;

// Without the quality and `forceJpg`, a small photo is returned as its original bytes.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_PHOTO_SIZE_PX,
  compressImageMaxHeight: MAX_PHOTO_SIZE_PX,
  compressImageQuality: 0.8,
  forceJpg: true,
};

const AVATAR_OPTIONS = {
  ...PHOTO_OPTIONS,
  cropping: true,
  cropperCircleOverlay: true,
  width: AVATAR_SIZE_PX,
  height: AVATAR_SIZE_PX,
};

// Only iOS re-encodes a video.
const VIDEO_OPTIONS = { mediaType: 'video', compressVideoPreset: '960x540' };

const STATUSES_BY_ERROR_CODE = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_LIBRARY_PERMISSION: 'denied',
  E_NO_CAMERA_PERMISSION: 'denied',
};

async function awaitPickResult(pickerPromise, mediaType) {
  try {
    const { path, mime, size, duration: durationMs } = await pickerPromise;
    return {
      status: 'picked',
      media: {
        mediaType,
        uri: convertToFileUri(path),
        mimeType: mime,
        byteCount: size,
        durationSeconds:
          mediaType === 'video' ? Math.floor(durationMs / 1000) : null,
      },
    };
  } catch (error) {
    return { status: STATUSES_BY_ERROR_CODE[error.code] ?? 'failed' };
  }
}

/** @type {import('./types').MediaPicker} */
export const mediaPicker = {
  pickPhoto: () =>
    awaitPickResult(ImageCropPicker.openPicker(PHOTO_OPTIONS), 'photo'),
  takePhoto: () =>
    awaitPickResult(ImageCropPicker.openCamera(PHOTO_OPTIONS), 'photo'),
  pickAvatar: () =>
    awaitPickResult(ImageCropPicker.openPicker(AVATAR_OPTIONS), 'photo'),
  pickVideo: () =>
    awaitPickResult(ImageCropPicker.openPicker(VIDEO_OPTIONS), 'video'),
};
