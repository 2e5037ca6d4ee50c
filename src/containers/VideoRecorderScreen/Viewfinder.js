import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useServices } from '../../utils/hooks/useServices';
import { formatDuration } from '../../utils/mediaFormat';

import { CameraFrame } from './CameraFrame';
import { RecorderControls } from './RecorderControls';
import { styles } from './styles';
import { useVideoRecording } from './useVideoRecording';

export function Viewfinder({ storyId, isMuted, onUnavailable, onClose }) {
  const { t } = useTranslation('videoRecorder');
  const { links } = useServices();
  const recorderRef = useRef(null);
  const recording = useVideoRecording(recorderRef, storyId);
  const [facing, setFacing] = useState('back');
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { phase, remainingSeconds } = recording;
  const isIdle = phase === 'idle' || phase === 'failed';
  useDeferredClose(phase === 'saved', onClose);

  const flipCamera = () => setFacing(facing === 'back' ? 'front' : 'back');

  return (
    <Screen
      tone="walk"
      isScrollable={false}
      background={
        <CameraFrame
          ref={recorderRef}
          facing={facing}
          isMuted={isMuted}
          onReady={() => setIsCameraReady(true)}
          onUnavailable={onUnavailable}
        />
      }
    >
      <View style={styles.overlay}>
        <View style={styles.row}>
          <View style={styles.side}>
            {isIdle && (
              <IconButton
                icon={X}
                variant="scrim"
                label={t('common:close')}
                onPress={onClose}
              />
            )}
          </View>
          <Badge
            variant={phase === 'recording' ? 'highlight' : 'scrim'}
            label={
              isIdle || phase === 'recording'
                ? t('remaining', { duration: formatDuration(remainingSeconds) })
                : t('saving')
            }
            style={styles.countdown}
          />
          <View style={styles.side} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.notices}
        >
          {phase === 'failed' && (
            <Banner variant="error" message={t('failed')} />
          )}
          {isMuted && isIdle && (
            <Banner
              icon={MicOff}
              message={t('muted')}
              actionLabel={t('openSettings')}
              onAction={links.openAppSettings}
            />
          )}
        </ScrollView>
        <RecorderControls
          recording={recording}
          canStart={isIdle && isCameraReady}
          onFlip={flipCamera}
        />
      </View>
    </Screen>
  );
}
