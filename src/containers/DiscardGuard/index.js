import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';

/** Asks before the screen closes with `hasChanges`, and closes it once `isSaved`. */
export function DiscardGuard({ message, hasChanges, isSaved, onClose }) {
  const { t } = useTranslation('discardGuard');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const shouldClose = isSaved || isDiscarded;

  usePreventRemove(hasChanges && !shouldClose, () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  });
  useDeferredClose(shouldClose, onClose);

  return (
    <ConfirmationSheet
      isOpen={isSheetOpen && !shouldClose}
      title={t('title')}
      message={message}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      isDestructive
      onConfirm={() => setIsDiscarded(true)}
      onClose={() => setIsSheetOpen(false)}
    />
  );
}
