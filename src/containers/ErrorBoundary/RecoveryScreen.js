import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { Screen } from '../../components/Screen';
import { selectToken } from '../../selectors/session';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { SignOutSheet } from '../SignOutSheet';

/** Sign out is the way out of an error that the cached data causes on every render. */
export function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation('recovery');
  const isSignedIn = Boolean(useSelector(selectToken));
  const [isSigningOut, setIsSigningOut] = useState(false);
  useAnnouncement(t('title'), t('message'));

  const footer = (
    <>
      <Button label={t('restart')} onPress={onRestart} />
      {isSignedIn && (
        <Button
          variant="text"
          label={t('signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      )}
    </>
  );

  return (
    <Screen tone="flow" isCentered footer={footer}>
      <StatusBar style="light" />
      <FlowMessage
        illustration="offline"
        title={t('title')}
        message={t('message')}
      />
      <SignOutSheet
        isOpen={isSigningOut}
        onSignedOut={onRestart}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
