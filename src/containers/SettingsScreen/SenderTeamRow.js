import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';

const ICONS_BY_VARIANT = {
  active: UsersRound,
  pending: Hourglass,
  archived: Archive,
};

export function SenderTeamRow({ team, onLeave }) {
  const { archived, goerName, name, status } = team;
  const variant = archived ? 'archived' : status;
  const { t } = useTranslation('settings', { keyPrefix: `teams.${variant}` });

  return (
    <ListRow
      icon={ICONS_BY_VARIANT[variant]}
      title={name ?? t('title')}
      subtitle={archived ? undefined : t('subtitle', { goerName })}
      trailing={
        <LinkButton
          label={t('action')}
          aria-label={t('actionLabel', { name })}
          onPress={onLeave}
        />
      }
    />
  );
}
