import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

const MARKER_SIZE = 26;

export function GuideStep({ name, stepNumber, isDone, isCurrent }) {
  const { t } = useTranslation('teamHome', { keyPrefix: 'guide' });
  const styles = useStyles();
  const colors = useColors();
  const markerSize = MARKER_SIZE * useWindowDimensions().fontScale;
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
        style={[
          styles.stepMarker,
          isCurrent && styles.currentStepMarker,
          { height: markerSize, width: markerSize },
        ]}
      >
        {isDone ? (
          <Check
            color={colors.primary}
            size={markerSize * 0.6}
            strokeWidth={3}
          />
        ) : (
          <Text
            preset="captionStrong"
            color={isCurrent ? 'onAccent' : 'primary'}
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
