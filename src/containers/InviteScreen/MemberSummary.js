import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useListMembersQuery } from '../../api/generated/endpoints';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useTeamSummary } from '../../utils/hooks/useTeamSummary';

/** Both queries refetch on a live update, so a join appears while the screen is open. */
export function MemberSummary({ teamId, onOpenMembers }) {
  const { t } = useTranslation('invite');
  const { data: summary } = useTeamSummary(teamId);
  const { data: memberPage } = useListMembersQuery({
    teamId,
    status: 'active',
    limit: 1,
  });
  const newestName = memberPage?.items[0]?.displayName;

  return (
    <ListGroup>
      {summary?.pendingCount > 0 && (
        <ListRow
          icon={Hourglass}
          title={t('waiting', { count: summary.pendingCount })}
          subtitle={t('review')}
          onPress={() => onOpenMembers('pending')}
        />
      )}
      <ListRow
        icon={Users}
        title={
          summary?.senderCount > 0
            ? t('membersWithCount', { senderCount: summary.senderCount })
            : t('members')
        }
        subtitle={
          newestName
            ? t('newestMember', { name: newestName })
            : t('membersHint')
        }

        onPress={() => onOpenMembers('active')}
      />
    </ListGroup>
  );
}
