import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { regenerateInvite } from '../../actions/ownInvite';
import { callEndpoint } from '../../api/callEndpoint';
import { getErrorMessage } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { toastShown } from '../../reducers/toast';
import {
  selectGoerTeamId,
  selectOwnPublishedCount,
} from '../../selectors/ownStories';
import { useRequest } from '../../utils/hooks/useRequest';

import { useStyles } from './styles';

/**
 * Removes `member` and, if the goer chooses, regenerates the code. When only the second request
 * fails, the sheet stays open to retry it.
 */
export function RemoveMemberSheet({ isOpen, member, onClose }) {
  const { t } = useTranslation('removeMemberSheet');
  const styles = useStyles();
  const dispatch = useDispatch();
  const teamId = useSelector(selectGoerTeamId);
  const canRegenerate = useSelector(selectOwnPublishedCount) > 0;
  const { isPending, error, sendRequest, clearError } = useRequest();
  const [shouldRegenerate, setShouldRegenerate] = useState(false);
  const [hasRegenerationFailed, setHasRegenerationFailed] = useState(false);
  const { displayName: name, membershipId } = member ?? {};
  const variant = hasRegenerationFailed ? 'regenerate' : 'remove';

  function closeSheet() {
    clearError();
    setShouldRegenerate(false);
    setHasRegenerationFailed(false);
    onClose();
  }

  function finishRemoval(toastMessage) {
    dispatch(
      toastShown({ title: t('toast', { name }), message: toastMessage }),
    );
    closeSheet();
  }

  async function regenerateCode() {
    if (await sendRequest(regenerateInvite(teamId))) {
      finishRemoval(t('regeneratedToast'));
    } else {
      setHasRegenerationFailed(true);
    }
  }

  async function removeMember() {
    const isRemoved = await sendRequest(
      callEndpoint(api.endpoints.endMembership, { membershipId }),
    );
    if (isRemoved && shouldRegenerate) {
      await regenerateCode();
    } else if (isRemoved) {
      finishRemoval();
    }
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen && Boolean(member)}
      title={t(`${variant}.title`, { name })}
      message={t(`${variant}.message`)}
      confirmLabel={t(`${variant}.confirm`)}
      cancelLabel={t(`${variant}.cancel`)}
      isDestructive
      isBusy={isPending}
      error={getErrorMessage(error)}
      onConfirm={hasRegenerationFailed ? regenerateCode : removeMember}
      onClose={hasRegenerationFailed ? finishRemoval : closeSheet}
    >
      {canRegenerate && !hasRegenerationFailed && (
        <View style={styles.option}>
          <SwitchRow
            title={t('regenerateOption')}
            subtitle={t('regenerateHint')}
            value={shouldRegenerate}
            onValueChange={setShouldRegenerate}
            isDisabled={isPending}
          />
        </View>
      )}
    </ConfirmationSheet>
  );
}
