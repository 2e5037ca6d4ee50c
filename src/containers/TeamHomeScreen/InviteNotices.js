import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { InviteLimitBanner } from '../InviteLimitBanner';

export function InviteNotices({ teamId, summary, onOpenWaitingList }) {
  const { t } = useTranslation('teamHome');
  const { pendingCount, inviteUses, inviteMaxUses } = summary;

  return (
    <>
      {pendingCount > 0 && (
        <Card>
          <ListRow
            leading={<IconBadge icon={UserCheck} variant="highlight" />}
            title={t('pendingCount', { count: pendingCount })}
            onPress={onOpenWaitingList}
          />
        </Card>
      )}
      <InviteLimitBanner
        teamId={teamId}
        uses={inviteUses}
        maxUses={inviteMaxUses}
      />
    </>
  );
}
