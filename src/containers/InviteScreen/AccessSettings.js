import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateInvite } from '../../actions/ownInvite';
import { getErrorMessage } from '../../api/errors';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { toastShown } from '../../reducers/toast';

import { LimitSheet } from './LimitSheet';

export function AccessSettings({ teamId, invite }) {
  const { t } = useTranslation('invite');
  const dispatch = useDispatch();
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const [unsavedApproval, setUnsavedApproval] = useState(null);
  const isSaving = unsavedApproval !== null;

  async function saveApproval(requiresApproval) {
    setUnsavedApproval(requiresApproval);
    const { error } = await dispatch(
      updateInvite(teamId, { requiresApproval }),
    );
    setUnsavedApproval(null);
    if (error) {
      const message = getErrorMessage(error);
      dispatch(
        toastShown({ title: t('approvalError'), message, variant: 'error' }),
      );
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('limit')}
          value={t('limitValue', { count: invite.maxUses })}
          onPress={() => setIsLimitSheetOpen(true)}
        />
        <SwitchRow
          title={t('approval')}
          subtitle={isSaving ? t('saving') : t('approvalHint')}
          value={unsavedApproval ?? invite.requiresApproval}
          onValueChange={saveApproval}
          isDisabled={isSaving}
        />
      </ListGroup>
      <LimitSheet
        isOpen={isLimitSheetOpen}
        teamId={teamId}
        invite={invite}
        onClose={() => setIsLimitSheetOpen(false)}
      />
    </>
  );
}
