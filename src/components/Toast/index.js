import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { sizes, spacing } from '../../theme';
import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useColors } from '../../utils/hooks/useColors';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { useStyles } from './styles';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

/**
 * Slides in on mount. The caller positions it and decides how long it stays.
 * @param {{ variant?: 'success' | 'info' | 'error' }} props
 */
export function Toast({ title, message, variant = 'success', onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const Icon = ICONS[variant];
  const foreground = variant === 'error' ? 'onError' : 'onInverseSurface';
  const progress = useAnimatedProgress(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xxl }],
  }));
  useAnnouncement(title, message);

  return (
    <Animated.View style={[styles.toast, styles[variant], slideStyle]}>
      <Icon color={colors[foreground]} size={sizes.largeIcon} />
      <View accessible role="alert" style={styles.texts}>
        {Boolean(title) && (
          <Text preset="bodyStrong" color={foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text preset="caption" color={foreground}>
            {message}
          </Text>
        )}
      </View>
      <PressableArea
        aria-label={t('dismiss')}
        onPress={() => onDismiss()}
        style={styles.dismissButton}
      >
        <X color={colors[foreground]} size={sizes.icon} />
      </PressableArea>
    </Animated.View>
  );
}
