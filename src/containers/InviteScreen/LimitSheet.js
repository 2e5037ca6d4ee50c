import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateInvite } from '../../actions/ownInvite';
import { getErrorMessage } from '../../api/errors';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { parseInviteLimit } from '../../domain/inviteLimit';
import { toastShown } from '../../reducers/toast';
import { useRequest } from '../../utils/hooks/useRequest';

import { LimitField } from './LimitField';

export function LimitSheet({ isOpen, teamId, invite, onClose }) {
  const { t } = useTranslation('inviteLimitSheet');
  const dispatch = useDispatch();
  const { isPending, error, sendRequest, clearError } = useRequest();
  const [editedText, setEditedText] = useState(null);
  const text = editedText ?? String(invite.maxUses);

  function closeSheet() {
    clearError();
    setEditedText(null);
    onClose();
  }

  async function saveLimit() {
    const limit = parseInviteLimit(text);
    if (limit === null || isPending) {
      return;
    }
    if (await sendRequest(updateInvite(teamId, { maxUses: limit }))) {
      dispatch(toastShown({ title: t('toast', { limit }) }));
      closeSheet();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('common:save')}
      isBusy={isPending}
      error={getErrorMessage(error)}
      onConfirm={saveLimit}
      onClose={closeSheet}
    >
      <LimitField
        text={text}
        invite={invite}
        onChangeText={setEditedText}
        onSubmit={saveLimit}
      />
    </ConfirmationSheet>
  );
}
