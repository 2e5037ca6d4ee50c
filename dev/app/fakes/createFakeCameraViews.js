import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

function useAvailability(camera, { onReady, onUnavailable }) {
  const reportAvailability = useEffectEvent((isUnavailable) =>
    isUnavailable ? onUnavailable() : onReady?.(),
  );
  useEffect(
    () =>
      camera.hardware.addUnavailabilityListener((isUnavailable) =>
        reportAvailability(isUnavailable),
      ),
    [camera],
  );
}

/** `Viewfinder` receives `testID` and the display props, so that a test can assert on them. */
export function createFakeCameraViews(camera, Viewfinder = View) {
  function QrScanner({ onScan, onUnavailable, ...displayProps }) {
    useAvailability(camera, { onUnavailable });
    useEffect(() => camera.hardware.addScanListener(onScan), [onScan]);
    return <Viewfinder testID="qr-scanner" {...displayProps} />;
  }

  function VideoRecorder({ ref, onReady, onUnavailable, ...displayProps }) {
    useAvailability(camera, { onReady, onUnavailable });
    useImperativeHandle(ref, () => ({
      startRecording: camera.hardware.startRecording,
      stopRecording: () => camera.finishRecording(),
    }));
    return <Viewfinder testID="video-recorder" {...displayProps} />;
  }

  return { QrScanner, VideoRecorder };
}
