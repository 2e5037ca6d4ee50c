import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { endStretch } from '../../actions/stretches';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { toastShown } from '../../reducers/toast';

export function EndEarlyButton({ stretchId }) {
  const { t } = useTranslation('stretch');
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirm() {
    setIsSheetOpen(false);
    dispatch(endStretch(stretchId));
    dispatch(
      toastShown({ title: t('endedTitle'), message: t('endedMessage') }),
    );
  }

  return (
    <>
      <Button
        label={t('endEarly')}
        variant="outlined"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        title={t('endTitle')}
        message={t('endMessage')}
        confirmLabel={t('endConfirm')}
        cancelLabel={t('endCancel')}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
