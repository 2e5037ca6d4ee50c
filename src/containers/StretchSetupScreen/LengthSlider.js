import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import {
  MAX_STRETCH_LENGTH_DAYS,
  MIN_STRETCH_LENGTH_DAYS,
} from '../../domain/limits';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

export function LengthSlider({ lengthDays, onChange }) {
  const { t } = useTranslation('stretchSetup');
  const styles = useStyles();
  const colors = useColors();
  const lengthText = t('length', { lengthDays });
  useAnnouncement(lengthText);

  return (
    <Card isPadded style={styles.sliderCard}>
      <Text preset="title" align="center">
        {lengthText}
      </Text>
      <Stepper
        decrementLabel={t('decrement')}
        incrementLabel={t('increment')}
        canDecrement={lengthDays > MIN_STRETCH_LENGTH_DAYS}
        canIncrement={lengthDays < MAX_STRETCH_LENGTH_DAYS}
        onDecrement={() => onChange(lengthDays - 1)}
        onIncrement={() => onChange(lengthDays + 1)}
      >
        <Slider
          // The native slider ignores `aria-label`.
          accessibilityLabel={t('sliderLabel')}
          aria-valuemin={MIN_STRETCH_LENGTH_DAYS}
          aria-valuemax={MAX_STRETCH_LENGTH_DAYS}
          aria-valuenow={lengthDays}
          minimumValue={MIN_STRETCH_LENGTH_DAYS}
          maximumValue={MAX_STRETCH_LENGTH_DAYS}
          step={1}
          value={lengthDays}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
        />
      </Stepper>
    </Card>
  );
}
