import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

import { styles } from './styles';

// The header is pinned, so an unbounded title would take its height from the content.
const MAX_TITLE_FONT_SCALE = 1.5;

export function NavigationHeader({ title, onBack, onClose, action }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  // Equal side widths keep the title centered.
  const [actionWidth, setActionWidth] = useState(0);

  return (
    <View style={styles.header}>
      <View style={[styles.side, !hasLargeText && { width: actionWidth }]}>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />
        )}
        {!onBack && onClose && (
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        )}
      </View>
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            role="heading"
            preset="bodyStrong"
            align="center"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
        style={[styles.side, styles.action]}
      >
        {action}
      </View>
    </View>
  );
}
