import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { useAppleSignIn } from '../../auth/useAppleSignIn';
import { useGoogleSignIn } from '../../auth/useGoogleSignIn';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WelcomeArtwork } from '../../components/WelcomeArtwork';
import { selectPendingInviteCode } from '../../selectors/invites';
import { useServices } from '../../utils/hooks/useServices';

import { FooterBackdrop } from './FooterBackdrop';
import { LegalLinks } from './LegalLinks';
import { ProviderButton } from './ProviderButton';
import { styles } from './styles';

// A taller tagline would reach the pale part of the sky.
const MAX_TAGLINE_FONT_SCALE = 1.5;

export function WelcomeScreen({ onContinueWithEmail }) {
  const { t } = useTranslation('welcome');
  const { identity } = useServices();
  const hasPendingInvite = Boolean(useSelector(selectPendingInviteCode));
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
      <FooterBackdrop />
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
        <Text
          align="center"
          maxFontSizeMultiplier={MAX_TAGLINE_FONT_SCALE}
          style={styles.tagline}
        >
          {t('tagline')}
        </Text>
      </View>
      {hasPendingInvite && (
        <Banner
          icon={MailOpen}
          title={t('inviteTitle')}
          message={t('inviteMessage')}
        />
      )}
    </Screen>
  );
}
