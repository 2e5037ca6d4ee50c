import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callEndpoint } from '../../api/callEndpoint';
import { api } from '../../api/generated/endpoints';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { RequestSheet } from '../RequestSheet';
import { SignOutSheet } from '../SignOutSheet';

export function AccountSection({ onOpenHelp, onDeleteAccount }) {
  const { t } = useTranslation('settings', { keyPrefix: 'account' });
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <SectionHeading title={t('heading')} />
      <ListGroup>
        <ListRow icon={Shield} title={t('help')} onPress={onOpenHelp} />
        <ListRow
          icon={LogOut}
          title={t('signOut')}
          hasChevron={false}
          onPress={() => setOpenSheetName('signOut')}
        />
        <ListRow
          icon={TabletSmartphone}
          title={t('signOutOthers')}
          hasChevron={false}
          onPress={() => setOpenSheetName('signOutOthers')}
        />
        <ListRow
          icon={Trash}
          title={t('delete')}
          isDestructive
          onPress={onDeleteAccount}
        />
      </ListGroup>
      <SignOutSheet isOpen={openSheetName === 'signOut'} onClose={closeSheet} />
      <RequestSheet
        isOpen={openSheetName === 'signOutOthers'}
        title={t('othersSheet.title')}
        message={t('othersSheet.message')}
        confirmLabel={t('othersSheet.confirm')}
        createRequest={() => callEndpoint(api.endpoints.revokeOtherSessions)}
        toast={{ title: t('othersSheet.toast') }}
        onClose={closeSheet}
      />
    </>
  );
}
