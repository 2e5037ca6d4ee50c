import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

export function GuideStep({ name, stepNumber, isDone, isCurrent }) {
  const { t } = useTranslation('teamHome', { keyPrefix: 'guide' });
  const styles = useStyles();
  const colors = useColors();
  const title = t(`${name}.title`);

  return (
    <View
      accessible
      role="listitem"
      aria-label={isDone ? t('doneStep', { title }) : undefined}
      style={styles.step}
    >
      <View
        aria-hidden
        style={[styles.stepMarker, isCurrent && styles.currentStepMarker]}
      >
        {isDone ? (
          <Check
            color={colors.primary}
            size={sizes.smallIcon}
            strokeWidth={3}
          />
        ) : (
          <Text
            preset="captionStrong"
            color={isCurrent ? 'onAccent' : 'primary'}
            allowFontScaling={false}
          >
            {stepNumber}
          </Text>
        )}
      </View>
      <View style={styles.stepTexts}>
        <Text
          preset={isCurrent ? 'bodyStrong' : 'body'}
          color={isCurrent ? 'text' : 'textMuted'}
        >
          {title}
        </Text>
        {isCurrent && (
          <Text preset="caption" color="textMuted">
            {t(`${name}.message`)}
          </Text>
        )}
      </View>
    </View>
  );
}
