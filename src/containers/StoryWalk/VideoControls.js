import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

export function VideoControls({ playback }) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();
  const colors = useColors();
  const { status, isPlaying, isMuted, togglePlaying, toggleMuted } = playback;

  return (
    <View style={styles.mediaOverlay}>
      {isPlaying && status === 'loading' && (
        <ActivityIndicator
          aria-label={t('videoLoading')}
          color={colors.onMedia}
          style={styles.centerControl}
        />
      )}
      <IconButton
        variant="scrim"
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? t('pause') : t('play')}
        onPress={togglePlaying}
        style={isPlaying ? styles.pauseButton : styles.centerControl}
      />
      <IconButton
        variant="scrim"
        icon={isMuted ? VolumeX : Volume2}
        label={isMuted ? t('unmute') : t('mute')}
        onPress={toggleMuted}
        style={styles.muteButton}
      />
    </View>
  );
}
