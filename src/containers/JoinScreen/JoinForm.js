import UserCheck from 'lucide-react-native/icons/user-check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { isDisplayNameValid } from '../../domain/names';
import { toastShown } from '../../reducers/toast';
import { selectIsOnline } from '../../selectors/device';
import { selectProfile } from '../../selectors/session';
import { useExclusiveCallback } from '../../utils/hooks/useExclusiveCallback';

import { PreviewLayout } from './PreviewLayout';

/** The preview of a team that the user can join. */
export function JoinForm({
  invitation: { lookup, redemption, redeemCode },
  displayName,
  onChangeDisplayName,
  ...layoutProps
}) {
  const { t } = useTranslation('invitePreview');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const profile = useSelector(selectProfile);
  const nameInputRef = useRef(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { goerName, requiresApproval } = lookup.data;

  const isNameRefused =
    getErrorCode(redemption.error) === 'display_name_required';
  const hasNameField =
    !profile?.displayName || isNameRefused || displayName !== '';

  const joinTeam = useExclusiveCallback(async () => {
    setIsSubmitted(true);
    if (hasNameField && !isDisplayNameValid(displayName)) {
      nameInputRef.current.focus();
      return;
    }
    Keyboard.dismiss();
    const { data } = await redeemCode(displayName.trim() || undefined);
    if (data) {
      const outcome = data.team.status === 'pending' ? 'requested' : 'joined';
      dispatch(
        toastShown({
          title: t(`${outcome}Title`),
          message: t(`${outcome}Message`),
        }),
      );
    }
  });

  const footer = (
    <>
      {redemption.isError && !isNameRefused && (
        <Banner
          variant="error"
          message={isOnline ? getErrorMessage(redemption.error) : t('offline')}
        />
      )}
      <Button
        label={t('none.action')}
        isBusy={redemption.isLoading || redemption.isSuccess}
        onPress={joinTeam}
      />
    </>
  );

  return (
    <PreviewLayout preview={lookup.data} footer={footer} {...layoutProps}>
      {requiresApproval && (
        <Banner
          icon={UserCheck}
          message={t('approvalRequired', { goerName })}
        />
      )}
      {hasNameField && (
        <DisplayNameField
          ref={nameInputRef}
          value={displayName}
          hint={t('nameHint')}
          isSubmitted={isSubmitted}
          missingMessage={t('errors:display_name_required')}
          enterKeyHint="go"
          onChangeText={onChangeDisplayName}
          onSubmitEditing={joinTeam}
        />
      )}
    </PreviewLayout>
  );
}
