import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';
import { StretchProgressCard } from '../StretchProgressCard';

import { ExactTimingCard } from './ExactTimingCard';
import { PermissionBanner } from './PermissionBanner';
import { ReminderSection } from './ReminderSection';
import { UnsyncedNote } from './UnsyncedNote';
import { useReminderPermission } from './useReminderPermission';

/** A team's active stretch. It closes itself when the stretch ends, completes or loses its team. */
export function StretchScreen({ teamId, onPray, onBack }) {
  const { t } = useTranslation('stretch');
  const refreshControl = useRefreshControl();
  const { summary, isActive } = useTeamStretch(teamId);
  const permission = useReminderPermission();
  const areRemindersOn = permission === 'granted';
  useDeferredClose(!isActive, onBack);

  if (!summary) {
    return <Screen />;
  }

  return (
    <Screen
      header={<NavigationHeader title={t('title')} onBack={onBack} />}
      isFooterAlwaysPinned
      footer={<Button label={t('prayNow')} onPress={onPray} />}
      refreshControl={refreshControl}
    >
      {!areRemindersOn && <PermissionBanner permission={permission} />}
      <StretchProgressCard teamId={teamId} />
      <ReminderSection summary={summary} areRemindersOn={areRemindersOn} />
      {areRemindersOn && <ExactTimingCard />}
      {!summary.isSynced && <UnsyncedNote />}
    </Screen>
  );
}
