import { Camera } from 'expo-camera';

import { QrScanner } from './QrScanner';
import { VideoRecorder } from './VideoRecorder';

/** @type {import('../types').Camera} */
export const camera = {
  async getPermission(device) {
    const { status } = await (device === 'camera'
      ? Camera.getCameraPermissionsAsync()
      : Camera.getMicrophonePermissionsAsync());
    return status;
  },
  async requestPermission(device) {
    const { status } = await (device === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync());
    return status;
  },
  QrScanner,
  VideoRecorder,
};
