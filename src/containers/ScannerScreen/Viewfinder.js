import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useServices } from '../../utils/hooks/useServices';

import { FramingGuide } from './FramingGuide';
import { styles } from './styles';
import { useInviteScan } from './useInviteScan';

export function Viewfinder({ onCode, onUnavailable, onClose }) {
  const { t } = useTranslation('scanner');
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const { isUnrecognized, handleScan } = useInviteScan(onCode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(isUnrecognized && t('unrecognizedCode'));

  return (
    <Screen
      tone="walk"
      isScrollable={false}
      background={
        isFocused && (
          <camera.QrScanner
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onUnavailable={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )
      }
    >
      <View style={styles.overlay}>
        <View style={styles.controls}>
          <IconButton
            icon={X}
            variant="scrim"
            label={t('common:close')}
            onPress={onClose}
          />
          <IconButton
            icon={isTorchOn ? FlashlightOff : Flashlight}
            variant={isTorchOn ? 'tonal' : 'scrim'}
            label={t(isTorchOn ? 'turnTorchOff' : 'turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <FramingGuide />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.panelContent}
          style={styles.panel}
        >
          {isUnrecognized ? (
            <Text
              role="alert"
              preset="bodyStrong"
              color="onAccentContainer"
              align="center"
            >
              {t('unrecognizedCode')}
            </Text>
          ) : (
            <Text align="center">{t('instruction')}</Text>
          )}
          <Button
            variant="outlined"
            icon={Keyboard}
            label={t('typeCode')}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}
