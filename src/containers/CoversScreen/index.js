import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectSenderTeams } from '../../selectors/teams';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';

import { ActiveTeamCard } from './ActiveTeamCard';
import { ClosedTeamCard } from './ClosedTeamCard';
import { CoversHeader } from './CoversHeader';
import { styles } from './styles';
import { WaitingTeamCard } from './WaitingTeamCard';

export function CoversScreen({
  onOpenWalk,
  onOpenStoryList,
  onOpenStretch,
  onExplainPermission,
  onJoin,
}) {
  const { t } = useTranslation('covers');
  const refreshControl = useRefreshControl();
  const teams = useSelector(selectSenderTeams);

  function renderTeamCard({ item: team }) {
    if (team.archived) {
      return <ClosedTeamCard team={team} />;
    }
    if (team.status === 'pending') {
      return (
        <WaitingTeamCard
          team={team}
          onExplainPermission={onExplainPermission}
        />
      );
    }
    return (
      <ActiveTeamCard
        team={team}
        onOpenWalk={onOpenWalk}
        onOpenStoryList={onOpenStoryList}
        onOpenStretch={onOpenStretch}
      />
    );
  }

  return (
    <Screen isScrollable={false} hasTabBar>
      <FlatList
        data={teams}
        renderItem={renderTeamCard}
        ListHeaderComponent={
          <CoversHeader hasJoinButton={teams.length > 0} onJoin={onJoin} />
        }
        ListEmptyComponent={
          <EmptyState
            illustration="invite"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            actionLabel={t('join')}
            onAction={onJoin}
          />
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
