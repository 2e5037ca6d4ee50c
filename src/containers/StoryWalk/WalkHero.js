import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EdgeFades } from './EdgeFades';
import { MediaError } from './MediaError';
import { MediaLayers } from './MediaLayers';
import { useStyles } from './styles';
import { useStoryMedia } from './useStoryMedia';
import { VideoControls } from './VideoControls';

/** The picture ends where the story's text begins, so that no photo can lower its contrast. */
export function WalkHero({ story, localMedia, isPrayerStep, header }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);
  const media = useStoryMedia({ story, localMedia, isVisible: !isPrayerStep });

  return (
    <View style={[styles.hero, { marginTop: insets.top }]}>
      <MediaLayers
        scene={story.scene}
        media={media}
        isBackdrop={isPrayerStep}
        headerHeight={headerHeight}
      />
      <EdgeFades headerHeight={headerHeight} />
      <View
        onLayout={({ nativeEvent }) =>
          setHeaderHeight(nativeEvent.layout.height)
        }
        style={styles.foreground}
      >
        {header}
      </View>
      {!isPrayerStep && (
        <View style={[styles.mediaArea, styles.foreground]}>
          {media.hasFailed && (
            <MediaError
              mediaType={media.mediaType}
              onRetry={media.retryLoading}
            />
          )}
          {media.videoSource && !media.hasFailed && (
            <VideoControls playback={media.playback} />
          )}
        </View>
      )}
    </View>
  );
}
