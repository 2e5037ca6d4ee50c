import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';

import { useStyles } from './styles';

function Segment({ isFilled }) {
  const styles = useStyles();
  const percentage = useAnimatedProgress(isFilled ? 100 : 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.segmentFill, fillStyle]} />
    </View>
  );
}

export function StepProgress({ stepNumber, stepCount }) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', { stepNumber, stepCount })}
      style={styles.segments}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Segment key={index} isFilled={index < stepNumber} />
      ))}
    </View>
  );
}
