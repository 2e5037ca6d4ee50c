import Newspaper from 'lucide-react-native/icons/newspaper';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { selectHasUpdateDraft } from '../../selectors/storyDrafts';

export function TeamLinks({ onOpenMembers, onOpenUpdates }) {
  const { t } = useTranslation('teamHome');
  const hasUpdateDraft = useSelector(selectHasUpdateDraft);

  return (
    <>
      <SectionHeading title={t('linksTitle')} />
      <ListGroup>
        <ListRow
          icon={UsersRound}
          title={t('members')}
          onPress={onOpenMembers}
        />
        <ListRow
          icon={Newspaper}
          title={t('updates')}
          subtitle={hasUpdateDraft && t('updateDraft')}
          onPress={onOpenUpdates}
        />
      </ListGroup>
    </>
  );
}
