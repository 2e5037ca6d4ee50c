import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DecorativeImage } from '../../components/DecorativeImage';
import { durationsMs } from '../../theme';
import { useServices } from '../../utils/hooks/useServices';

/** Fills its parent with the photo, or with the video over its poster. */
export function StoryMedia({ media, contentFit }) {
  const { VideoPlayer } = useServices();
  const isMotionReduced = useReducedMotion();
  const { pictureSource, videoSource, playback } = media;

  return (
    <>
      {pictureSource && (
        <DecorativeImage
          testID="walk-picture"
          source={pictureSource}
          contentFit={contentFit}
          transition={isMotionReduced ? 0 : durationsMs.short}
          onLoad={media.handlePictureLoad}
          onError={media.handlePictureError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {videoSource && (
        <VideoPlayer
          source={videoSource}
          isPlaying={playback.isPlaying}
          isMuted={playback.isMuted}
          contentFit={contentFit}
          onStatusChange={playback.setStatus}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
