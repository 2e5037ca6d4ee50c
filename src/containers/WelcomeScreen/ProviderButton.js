import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import apple from '../../../assets/art/logo-apple.svg';
import google from '../../../assets/art/logo-google.svg';
import { DecorativeImage } from '../../components/DecorativeImage';
import { PressableArea } from '../../components/PressableArea';
import { Text } from '../../components/Text';
import { providerButtonColors } from '../../theme';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';

import { styles } from './styles';

const LOGOS_BY_PROVIDER = { apple, google };

/** Not a Button, because Apple and Google prescribe the colors and the capitalization. */
export function ProviderButton({ provider, isBusy, isDisabled, onPress }) {
  const { t } = useTranslation('welcome');
  const handlePress = useExclusiveCallback(onPress);
  const label = t(`continueWith.${provider}`);

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => handlePress()}
      style={styles.providerButton}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={providerButtonColors.label} />
      ) : (
        <DecorativeImage
          source={LOGOS_BY_PROVIDER[provider]}
          contentFit="contain"
          style={styles.providerLogo}
        />
      )}
      <Text preset="bodyStrong" align="center" style={styles.providerLabel}>
        {label}
      </Text>
    </PressableArea>
  );
}
