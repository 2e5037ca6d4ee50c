import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { deleteAccount } from '../../actions/account';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectAreTeamsLoaded, selectGoerTeam } from '../../selectors/teams';
import { RequestSheet } from '../RequestSheet';

function ConsequenceRow({ icon, name }) {
  const { t } = useTranslation('deleteAccount', { keyPrefix: name });
  return <ListRow icon={icon} title={t('title')} subtitle={t('detail')} />;
}

// Until the teams have loaded, the account may own one.
const selectMayBeGoer = (state) =>
  Boolean(selectGoerTeam(state)) || !selectAreTeamsLoaded(state);

export function DeleteAccountScreen({ onBack }) {
  const { t } = useTranslation('deleteAccount');
  const mayBeGoer = useSelector(selectMayBeGoer);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<NavigationHeader onBack={onBack} />}
      footer={
        <Button
          variant="destructive"
          label={t('submit')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PageHeading title={t('title')} subtitle={t('subtitle')} />
      <SectionHeading title={t('erasedHeading')} />
      <ListGroup>
        {mayBeGoer && <ConsequenceRow icon={BookOpen} name="ownTeam" />}
        <ConsequenceRow icon={User} name="profile" />
        <ConsequenceRow icon={UsersRound} name="memberships" />
        <ConsequenceRow icon={MessageSquare} name="notes" />
      </ListGroup>
      <SectionHeading title={t('retainedHeading')} />
      <ListGroup>
        <ConsequenceRow icon={Heart} name="prayers" />
      </ListGroup>
      <RequestSheet
        isOpen={isConfirming}
        title={t('sheet.title')}
        message={mayBeGoer ? t('sheet.goerMessage') : t('sheet.message')}
        confirmLabel={t('sheet.confirm')}
        cancelLabel={t('sheet.cancel')}
        isDestructive
        createRequest={deleteAccount}
        toast={{ title: t('deletedTitle'), message: t('deletedMessage') }}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
