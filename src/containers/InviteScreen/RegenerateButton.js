import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { regenerateInvite } from '../../actions/ownInvite';
import { Button } from '../../components/Button';
import { RequestSheet } from '../RequestSheet';

export function RegenerateButton({ teamId, onRegenerated }) {
  const { t } = useTranslation('regenerateSheet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        icon={RefreshCw}
        label={t('invite:regenerate')}
        variant="text"
        onPress={() => setIsSheetOpen(true)}
      />
      <RequestSheet
        isOpen={isSheetOpen}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isDestructive
        createRequest={() => regenerateInvite(teamId)}
        toast={{ title: t('toast') }}
        onSuccess={onRegenerated}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
