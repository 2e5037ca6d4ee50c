import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

export function SafetyNote() {
  const { t } = useTranslation('storyForm');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.note}>
      <ShieldAlert color={colors.textMuted} size={sizes.icon} />
      <Text preset="caption" color="textMuted" style={styles.noteText}>
        {t('safetyNote')}
      </Text>
    </View>
  );
}
