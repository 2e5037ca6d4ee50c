import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFades } from './EdgeFades';
import { MediaError } from './MediaError';
import { MediaLayers } from './MediaLayers';
import { useStyles } from './styles';
import { useStoryMedia } from './useStoryMedia';
import { VideoControls } from './VideoControls';

function MediaArea({ media }) {
  const styles = useStyles();
  const { pictureSource, videoSource, hasFailed } = media;

  if (!pictureSource && !videoSource) {
    return <View style={styles.sceneArea} />;
  }
  return (
    <View style={styles.mediaArea}>
      {hasFailed && (
        <MediaError mediaType={media.mediaType} onRetry={media.retryLoading} />
      )}
      {videoSource && !hasFailed && <VideoControls playback={media.playback} />}
    </View>
  );
}

/** The picture ends where the story's text begins, so that no photo can lower its contrast. */
export function WalkHero({ story, localMedia, isPrayerStep, header }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const media = useStoryMedia({ story, localMedia, isVisible: !isPrayerStep });

  return (
    <View
      testID="walk-hero"
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.hero}
    >
      <MediaLayers
        scene={story.scene}
        media={media}
        frame={{ ...layout, headerHeight }}
        isBackdrop={isPrayerStep}
      />
      <EdgeFades headerHeight={headerHeight} />
      <View
        onLayout={({ nativeEvent }) =>
          setHeaderHeight(nativeEvent.layout.height)
        }
        style={{ paddingTop: insets.top }}
      >
        {header}
      </View>
      {!isPrayerStep && <MediaArea media={media} />}
    </View>
  );
}
