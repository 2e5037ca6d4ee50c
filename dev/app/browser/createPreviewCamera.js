import { Asset } from 'expo-asset';
import { StyleSheet, View } from 'react-native';

import { Scene } from '../../../src/components/Scene';
import { createFakeCameraViews } from '../fakes/createFakeCameraViews';

import { fetchBlob } from './fetchBlob';
import { readVideo } from './readLocalMedia';
import recordingAsset from './recording.mp4';

function Viewfinder({ testID, style }) {
  return (
    <View aria-hidden testID={testID} style={style}>
      <Scene name="terraces" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The fake `camera` with artwork as its viewfinder. Every recording yields recording.mp4. */
export function createPreviewCamera(camera) {
  async function startRecording(maxDurationSeconds) {
    const timeoutId = setTimeout(
      camera.finishRecording,
      maxDurationSeconds * 1000,
    );
    await camera.hardware.startRecording();
    clearTimeout(timeoutId);
    return readVideo(await fetchBlob(Asset.fromModule(recordingAsset).uri));
  }

  const previewCamera = {
    ...camera,
    hardware: { ...camera.hardware, startRecording },
  };
  return {
    ...previewCamera,
    ...createFakeCameraViews(previewCamera, Viewfinder),
  };
}
