import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DecorativeImage } from '../../components/DecorativeImage';
import { Scene } from '../../components/Scene';
import { durationsMs } from '../../theme';
import { useServices } from '../../utils/hooks/useServices';

import { useStyles } from './styles';

const BLUR_RADIUS = 40;
// A minimum height keeps a cropped picture still while the text below it changes length.
const MIN_WINDOW_HEIGHT_RATIO = 0.64;

/**
 * The story's scene, and over it the photo or video. Portrait media fills the frame. Other media
 * is shown whole below the header, over a blurred copy, unless it is only a backdrop.
 */
export function MediaLayers({ scene, media, isBackdrop, headerHeight }) {
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const isMotionReduced = useReducedMotion();
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_RATIO;
  const { pictureSource, videoSource, playback, hasFailed } = media;

  const isCropped = isBackdrop || media.isPortrait;
  const contentFit = isCropped ? 'cover' : 'contain';
  const fillStyle = [StyleSheet.absoluteFill, !isBackdrop && { minHeight }];
  const frameStyle = isCropped
    ? fillStyle
    : [styles.containedMedia, { top: headerHeight }];
  const pictureProps = {
    source: pictureSource,
    transition: isMotionReduced ? 0 : durationsMs.short,
  };

  return (
    <>
      <Scene name={scene} style={fillStyle} />
      {pictureSource && !hasFailed && (
        <>
          <DecorativeImage
            {...pictureProps}
            blurRadius={BLUR_RADIUS}
            style={fillStyle}
          />
          <DecorativeImage
            {...pictureProps}
            testID="walk-picture"
            contentFit={contentFit}
            onLoad={media.handlePictureLoad}
            onError={media.handlePictureError}
            style={frameStyle}
          />
        </>
      )}
      {videoSource && !hasFailed && (
        <View aria-hidden style={frameStyle}>
          <VideoPlayer
            source={videoSource}
            isPlaying={playback.isPlaying}
            isMuted={playback.isMuted}
            contentFit={contentFit}
            onStatusChange={playback.setStatus}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </>
  );
}
