import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { useStyles } from './styles';

export function NoteBubble({ item, isIndented, onOpenMenu }) {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={[styles.bubble, isIndented && styles.indentedBubble]}>
      <Text style={styles.note}>{item.note}</Text>
      <PressableArea
        aria-label={t('openNoteMenu', { name: item.senderName })}
        onPress={() => onOpenMenu(item)}
        style={styles.noteMenuButton}
      >
        <EllipsisVertical color={colors.onAccentContainer} size={sizes.icon} />
      </PressableArea>
    </View>
  );
}
