import Newspaper from 'lucide-react-native/icons/newspaper';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { selectGoerTeam } from '../../selectors/teams';

import { Shortcuts } from './Shortcuts';

export function TeamHomeScreen({
  onOpenMembers,
  onOpenUpdates,
  ...shortcutProps
}) {
  const { t } = useTranslation('teamHome');
  const team = useSelector(selectGoerTeam);

  return (
    <Screen hasTabBar>
      <PageHeading title={team?.name} />
      <Shortcuts {...shortcutProps} />
      <ListGroup>
        <ListRow
          icon={UsersRound}
          title={t('members')}
          onPress={onOpenMembers}
        />
        <ListRow
          icon={Newspaper}
          title={t('updates')}
          onPress={onOpenUpdates}
        />
      </ListGroup>
    </Screen>
  );
}
