import { useWindowDimensions, View } from 'react-native';

import { Scene } from '../../components/Scene';
import { canCropToFrame } from '../../domain/storyPictures';
import { spacing } from '../../theme';

import { StoryMedia } from './StoryMedia';
import { useStyles } from './styles';

// A fixed height keeps a cropped picture still while the text below it changes length.
const WINDOW_HEIGHT_RATIO = 0.7;

/** Returns the largest rectangle of `aspectRatio` that fits below the header, centered. */
function computeInsetBounds(frame, aspectRatio) {
  const areaHeight = frame.height - frame.headerHeight;
  const width = Math.min(
    frame.width - 2 * spacing.lg,
    (areaHeight - 2 * spacing.md) * aspectRatio,
  );
  const height = width / aspectRatio;
  return {
    width,
    height,
    left: (frame.width - width) / 2,
    top: frame.headerHeight + (areaHeight - height) / 2,
  };
}

/**
 * The story's scene, and over it the photo or video. Media that cropping would spoil is inset
 * whole, without the scene, unless it is only a backdrop.
 */
export function MediaLayers({ scene, media, frame, isBackdrop }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const { aspectRatio, hasFailed } = media;

  const isMeasured = aspectRatio !== null && frame.height > 0;
  const isInset =
    isMeasured &&
    !isBackdrop &&
    !canCropToFrame(aspectRatio, frame.width / frame.height);
  const fillStyle = [styles.croppedMedia, { height }];
  const mediaStyle = isInset
    ? [styles.insetMedia, computeInsetBounds(frame, aspectRatio)]
    : fillStyle;

  return (
    <>
      {!isInset && <Scene name={scene} style={fillStyle} />}
      {media.videoSource && <View style={styles.sceneScrim} />}
      {!hasFailed && (
        <View aria-hidden testID="walk-media" style={mediaStyle}>
          <StoryMedia
            media={media}
            contentFit={isMeasured ? 'cover' : 'contain'}
          />
        </View>
      )}
    </>
  );
}
