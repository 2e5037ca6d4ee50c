import Image from 'lucide-react-native/icons/image';
import Maximize from 'lucide-react-native/icons/maximize';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { formatInviteCode } from '../../domain/inviteCode';
import { useSharing } from '../../utils/hooks/useSharing';

export function ShareButtons({
  team,
  invite,
  includesNames,
  onOpenCard,
  onOpenQr,
}) {
  const { t } = useTranslation('invite');
  const { shareText } = useSharing();
  const message = t(
    includesNames ? 'invitation:named.message' : 'invitation:anonymous.message',
    {
      url: invite.url,
      code: formatInviteCode(invite.code),
      goerName: team.goerName,
      teamName: team.name,
    },
  );

  return (
    <>
      <Button
        icon={Share}
        label={t('shareMessage')}
        onPress={() => shareText(message)}
      />
      <ButtonRow>
        <Button
          icon={Image}
          label={t('shareCard')}
          variant="outlined"
          onPress={onOpenCard}
        />
        <Button
          icon={Maximize}
          label={t('fullScreen')}
          variant="outlined"
          onPress={onOpenQr}
        />
      </ButtonRow>
    </>
  );
}
