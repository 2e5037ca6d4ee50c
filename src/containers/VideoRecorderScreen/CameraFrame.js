import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../utils/hooks/useServices';

import { styles } from './styles';

const VIDEO_ASPECT_RATIO = 9 / 16;

/** Has the video's aspect ratio. A full-screen camera would hide edges that it records. */
export function CameraFrame(recorderProps) {
  const { VideoRecorder } = useServices().camera;
  const windowSize = useWindowDimensions();
  const marginTop = useSafeAreaInsets().top;
  const height = Math.min(
    windowSize.height - marginTop,
    windowSize.width / VIDEO_ASPECT_RATIO,
  );
  const width = height * VIDEO_ASPECT_RATIO;

  return (
    <View style={[styles.cameraFrame, { height, marginTop, width }]}>
      <VideoRecorder {...recorderProps} style={StyleSheet.absoluteFill} />
    </View>
  );
}
