import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useAppleSignIn } from '../../auth/useAppleSignIn';
import { useGoogleSignIn } from '../../auth/useGoogleSignIn';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WelcomeArtwork } from '../../components/WelcomeArtwork';
import { useServices } from '../../utils/hooks/useServices';

import { LegalLinks } from './LegalLinks';
import { ProviderButton } from './ProviderButton';
import { styles } from './styles';

export function WelcomeScreen({ onContinueWithEmail }) {
  const { t } = useTranslation('welcome');
  const { identity } = useServices();
  const apple = useAppleSignIn();
  const google = useGoogleSignIn();
  const methodsByProvider = { apple, google };
  const isPending = apple.isPending || google.isPending;
  const errorMessage = getErrorMessage(apple.error ?? google.error);

  function startMethod(startSignIn) {
    apple.clearError();
    google.clearError();
    return startSignIn();
  }

  const footer = (
    <>
      {errorMessage && <Banner variant="error" message={errorMessage} />}
      <Button
        icon={Mail}
        label={t('continueWith.email')}
        isDisabled={isPending}
        onPress={() => startMethod(onContinueWithEmail)}
      />
      {identity.providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={methodsByProvider[provider].isPending}
          isDisabled={isPending && !methodsByProvider[provider].isPending}
          onPress={() => startMethod(methodsByProvider[provider].startSignIn)}
        />
      ))}
      <LegalLinks />
    </>
  );

  return (
    <Screen tone="flow" background={<WelcomeArtwork />} footer={footer}>
      <View style={styles.titles}>
        <Text
          role="heading"
          preset="display"
          align="center"
          allowFontScaling={false}
          style={styles.wordmark}
        >
          {t('common:appName')}
        </Text>
        <Text align="center" style={styles.tagline}>
          {t('tagline')}
        </Text>
      </View>
    </Screen>
  );
}
