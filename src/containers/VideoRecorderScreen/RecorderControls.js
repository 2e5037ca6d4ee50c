import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PressableArea } from '../../components/PressableArea';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { MAX_VIDEO_DURATION_SECONDS } from '../../domain/limits';

import { styles } from './styles';

export function RecorderControls({ recording, canStart, onFlip }) {
  const { t } = useTranslation('videoRecorder');
  const isRecording = recording.phase === 'recording';

  return (
    <View style={styles.controls}>
      {isRecording ? (
        <ProgressBar
          label={t('timeUsed')}
          progress={1 - recording.remainingSeconds / MAX_VIDEO_DURATION_SECONDS}
        />
      ) : (
        <Text preset="caption" align="center">
          {t('hint')}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.side} />
        <PressableArea
          aria-label={isRecording ? t('stop') : t('start')}
          isDisabled={!isRecording && !canStart}
          onPress={
            isRecording ? recording.stopRecording : recording.recordVideo
          }
          style={styles.shutter}
        >
          <View style={isRecording ? styles.stopMark : styles.startMark} />
        </PressableArea>
        <View style={styles.side}>
          {canStart && (
            <IconButton
              icon={SwitchCamera}
              label={t('flip')}
              onPress={onFlip}
            />
          )}
        </View>
      </View>
    </View>
  );
}
