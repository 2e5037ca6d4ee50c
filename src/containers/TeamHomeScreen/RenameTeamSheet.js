import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { renameTeam } from '../../actions/ownTeam';
import { getErrorMessage } from '../../api/errors';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { TeamNameField } from '../../components/TeamNameField';
import { isTeamNameValid } from '../../domain/names';
import { toastShown } from '../../reducers/toast';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';
import { useRequest } from '../../utils/hooks/useRequest';

/** An unsaved name survives closing, because a tap outside the sheet closes it without asking. */
export function RenameTeamSheet({ isOpen, team, onClose }) {
  const { t } = useTranslation('teamHome');
  const dispatch = useDispatch();
  const { isPending, error, sendRequest, clearError } = useRequest();
  const [editedName, setEditedName] = useState();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = editedName ?? team.name;

  function closeSheet() {
    clearError();
    setIsSubmitted(false);
    onClose();
  }

  const submitName = useExclusiveCallback(async () => {
    setIsSubmitted(true);
    if (
      isTeamNameValid(name) &&
      (await sendRequest(renameTeam(team.id, name)))
    ) {
      dispatch(toastShown({ title: t('rename.toast') }));
      setEditedName(undefined);
      closeSheet();
    }
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t('rename.title')}
      confirmLabel={t('common:save')}
      isBusy={isPending}
      error={getErrorMessage(error)}
      onConfirm={submitName}
      onClose={closeSheet}
    >
      <TeamNameField
        value={name}
        isSubmitted={isSubmitted}
        hint={t('rename.hint')}
        readOnly={isPending}
        autoFocus
        enterKeyHint="done"
        onChangeText={setEditedName}
        onSubmitEditing={() => submitName()}
      />
    </ConfirmationSheet>
  );
}
