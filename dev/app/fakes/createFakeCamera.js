import { buildLocalVideo } from './buildLocalMedia';
import { createFakePermission } from './createFakePermission';
import { createListenerSet } from './createListenerSet';
import { createObservableValue } from './createObservableValue';

/** The camera service without its views, which `addFakeViews` builds on `camera.hardware`. */
export function createFakeCamera() {
  const permissions = {
    camera: createFakePermission(),
    microphone: createFakePermission(),
  };
  const scanListeners = createListenerSet();
  const unavailability = createObservableValue(false);
  let resolveRecording = null;

  return {
    getPermission: async (device) => permissions[device].status,
    requestPermission: async (device) => permissions[device].requestStatus(),

    hardware: {
      addScanListener: scanListeners.addListener,
      addUnavailabilityListener: unavailability.addListener,
      startRecording: () =>
        new Promise((resolve) => {
          resolveRecording = resolve;
        }),
    },
    getPermissions: () => ({
      camera: permissions.camera.status,
      microphone: permissions.microphone.status,
    }),
    getPermissionRequestCount: (device) => permissions[device].requestCount,
    setPermission(device, status) {
      permissions[device].status = status;
    },
    setPermissionResponse(device, status) {
      permissions[device].response = status;
    },
    setUnavailable: (isUnavailable = true) =>
      unavailability.setValue(isUnavailable),
    /** Reaches only a mounted QrScanner, and only with the camera permission. */
    emitScan(text) {
      if (permissions.camera.status === 'granted') {
        scanListeners.notifyListeners(text);
      }
    },
    /** Ends the recording in progress, as reaching `maxDurationSeconds` does. */
    finishRecording(media = buildLocalVideo()) {
      resolveRecording?.(media);
    },
  };
}
