import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';

// About 19 MB a minute. The library's default of 1080p can exceed the upload limit.
const VIDEO_BITS_PER_SECOND = 2_500_000;

async function recordVideo(cameraView, maxDurationSeconds) {
  const startedAt = Date.now();
  // iOS ignores `videoBitrate` unless `codec` is set.
  const { uri } = await cameraView.recordAsync({
    maxDuration: maxDurationSeconds,
    codec: 'avc1',
  });
  // The result has no duration, and the elapsed time includes starting and writing the file.
  const elapsedSeconds = Math.floor((Date.now() - startedAt) / 1000);

  return {
    mediaType: 'video',
    uri,
    mimeType: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
    byteCount: new File(uri).size,
    durationSeconds: Math.min(elapsedSeconds, maxDurationSeconds),
  };
}

export function VideoRecorder({
  ref,
  facing,
  isMuted,
  onReady,
  onUnavailable,
  style,
}) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    startRecording: (maxDurationSeconds) =>
      recordVideo(cameraViewRef.current, maxDurationSeconds),
    stopRecording: () => cameraViewRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      mode="video"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      facing={facing}
      mute={isMuted}
      onCameraReady={onReady}
      onMountError={() => onUnavailable()}
      style={style}
    />
  );
}
