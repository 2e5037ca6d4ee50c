import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { regenerateInvite } from '../../actions/ownInvite';
import { Button } from '../../components/Button';
import { RequestSheet } from '../RequestSheet';

/** Calls `onRegenerated` after the sheet is gone, because closing returns focus to this button. */
export function RegenerateButton({ teamId, onRegenerated }) {
  const { t } = useTranslation('regenerateSheet');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRegenerated, setIsRegenerated] = useState(false);

  function openSheet() {
    setIsRegenerated(false);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        icon={RefreshCw}
        label={t('invite:regenerate')}
        variant="text"
        onPress={openSheet}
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
        onSuccess={() => setIsRegenerated(true)}
        onClose={() => setIsSheetOpen(false)}
        onClosed={isRegenerated ? onRegenerated : undefined}
      />
    </>
  );
}
