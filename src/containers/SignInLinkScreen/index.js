import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useLinkSignIn } from '../../auth/useLinkSignIn';
import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { palettes } from '../../theme';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

export function SignInLinkScreen({ onRequestEmail, onBack }) {
  const { t } = useTranslation('signInLink');
  const { status, error, retrySignIn } = useLinkSignIn();
  const hasFailed = status === 'failed';
  const title = t(`${status}.title`);
  const message = hasFailed ? getErrorMessage(error) : t(`${status}.message`);
  useAnnouncement(title, message);

  const footersByStatus = {
    failed: <Button label={t('common:retry')} onPress={retrySignIn} />,
    refused: <Button label={t('requestEmail')} onPress={onRequestEmail} />,
  };

  return (
    <Screen
      tone="flow"
      isCentered
      header={<NavigationHeader onBack={error && onBack} />}
      footer={footersByStatus[status]}
    >
      <FlowMessage
        illustration={hasFailed ? 'offline' : 'mail'}
        title={title}
        message={message}
      />
      {status === 'pending' && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={palettes.flow.primary}
        />
      )}
    </Screen>
  );
}
