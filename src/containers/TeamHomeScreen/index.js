import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Screen } from '../../components/Screen';
import { selectGoerTeam } from '../../selectors/teams';
import { useActivity } from '../../utils/hooks/useActivity';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { useTeamSummary } from '../../utils/hooks/useTeamSummary';

import { InviteNotices } from './InviteNotices';
import { LatestPrayers } from './LatestPrayers';
import { Overview } from './Overview';
import { RenameTeamSheet } from './RenameTeamSheet';
import { Shortcuts } from './Shortcuts';
import { TeamHero } from './TeamHero';
import { TeamLinks } from './TeamLinks';

const LATEST_PRAYER_COUNT = 3;

export function TeamHomeScreen({
  onOpenMembers,
  onOpenWaitingList,
  onOpenUpdates,
  onOpenActivity,
  onOpenSender,
  ...shortcutActions
}) {
  const team = useSelector(selectGoerTeam);
  const summaryQuery = useTeamSummary(team?.id);
  const activityQuery = useActivity({ limit: LATEST_PRAYER_COUNT });
  const refreshControl = useRefreshControl({
    progressViewOffset: useSafeAreaInsets().top,
  });
  const [isRenaming, setIsRenaming] = useState(false);
  const summary = summaryQuery.data;

  if (!team) {
    return null;
  }
  return (
    <>
      <Screen
        hasTabBar
        hero={
          <TeamHero
            name={team.name}
            senderCount={summary?.senderCount}
            onRename={() => setIsRenaming(true)}
          />
        }
        refreshControl={refreshControl}
      >
        <Overview
          summaryQuery={summaryQuery}
          activityQuery={activityQuery}
          {...shortcutActions}
        />
        <Shortcuts {...shortcutActions} />
        {summary && (
          <InviteNotices
            teamId={team.id}
            summary={summary}
            onOpenWaitingList={onOpenWaitingList}
          />
        )}
        {activityQuery.items?.length > 0 && (
          <LatestPrayers
            items={activityQuery.items}
            onOpenSender={onOpenSender}
            onOpenActivity={onOpenActivity}
          />
        )}
        <TeamLinks
          onOpenMembers={onOpenMembers}
          onOpenUpdates={onOpenUpdates}
        />
      </Screen>
      <RenameTeamSheet
        isOpen={isRenaming}
        team={team}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
