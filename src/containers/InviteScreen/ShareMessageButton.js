import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { formatInviteCode } from '../../domain/inviteCode';
import { useSharing } from '../../utils/hooks/useSharing';

export function ShareMessageButton({ team, invite, includesNames }) {
  const { t } = useTranslation('invitation');
  const { shareText } = useSharing();
  const message = t(includesNames ? 'named.message' : 'anonymous.message', {
    url: invite.url,
    code: formatInviteCode(invite.code),
    goerName: team.goerName,
    teamName: team.name,
  });

  return (
    <Button
      icon={Share}
      label={t('invite:shareMessage')}
      onPress={() => shareText(message)}
    />
  );
}
