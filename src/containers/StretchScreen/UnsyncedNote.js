import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { styles } from './styles';

// On a working connection a change syncs within this time, so the note never appears.
const FADE_IN_DELAY_MS = 1000;

export function UnsyncedNote() {
  const { t } = useTranslation('stretch');
  const colors = useColors();

  return (
    <Animated.View
      entering={FadeIn.delay(FADE_IN_DELAY_MS)}
      style={styles.note}
    >
      <CloudOff color={colors.textMuted} size={sizes.smallIcon} />
      <Text preset="caption" color="textMuted" style={styles.noteText}>
        {t('unsynced')}
      </Text>
    </Animated.View>
  );
}
