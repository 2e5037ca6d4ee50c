import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../utils/hooks/useServices';

import { AccountSection } from './AccountSection';
import { NotificationSection } from './NotificationSection';
import { ProfileCard } from './ProfileCard';
import { TeamSection } from './TeamSection';

/** A tab, or with `onBack` a stack screen. */
export function SettingsScreen({
  onEditProfile,
  onJoin,
  onCreateTeam,
  onOpenHelp,
  onDeleteAccount,
  onBack,
}) {
  const { t } = useTranslation('settings');
  const { config } = useServices();
  const isTab = !onBack;

  return (
    <Screen
      hasTabBar={isTab}
      header={
        !isTab && (
          <NavigationHeader title={t('common:account')} onBack={onBack} />
        )
      }
    >
      {isTab && (
        <PageHeading overline={t('common:appName')} title={t('title')} />
      )}
      <ProfileCard onPress={onEditProfile} />
      <NotificationSection />
      <TeamSection onJoin={onJoin} onCreateTeam={onCreateTeam} />
      <AccountSection
        onOpenHelp={onOpenHelp}
        onDeleteAccount={onDeleteAccount}
      />
      <Text preset="caption" color="textMuted" align="center">
        {t('version', { version: config.appVersion })}
      </Text>
    </Screen>
  );
}
