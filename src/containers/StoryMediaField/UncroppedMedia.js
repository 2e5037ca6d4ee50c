import { StyleSheet, View } from 'react-native';

import { DecorativeImage } from '../../components/DecorativeImage';
import { useServices } from '../../utils/hooks/useServices';

import { useStyles } from './styles';

/** Shows all of a picked file, because a crop could hide a face or landmark that is uploaded. */
export function UncroppedMedia({ uri, isVideo }) {
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const layoutProps = { contentFit: 'contain', style: StyleSheet.absoluteFill };

  return (
    <View aria-hidden style={styles.letterbox}>
      {isVideo ? (
        <VideoPlayer
          source={{ uri }}
          isPlaying={false}
          isMuted
          onStatusChange={() => {}}
          {...layoutProps}
        />
      ) : (
        <DecorativeImage source={uri} {...layoutProps} />
      )}
    </View>
  );
}
