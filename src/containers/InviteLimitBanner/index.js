import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateInvite } from '../../actions/ownInvite';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import {
  computeRaisedInviteLimit,
  isNearInviteLimit,
} from '../../domain/inviteLimit';
import { toastShown } from '../../reducers/toast';
import { useRequest } from '../../utils/hooks/useRequest';

/** From 90% of `maxUses`, offers to raise the limit with one press. */
export function InviteLimitBanner({ teamId, uses, maxUses }) {
  const { t } = useTranslation('inviteLimitBanner');
  const dispatch = useDispatch();
  const { isPending, error, sendRequest } = useRequest();

  if (!isNearInviteLimit({ uses, maxUses })) {
    return null;
  }
  const raisedLimit = computeRaisedInviteLimit({ uses, maxUses });
  const canRaiseLimit = raisedLimit > maxUses;
  const message = canRaiseLimit ? t('message') : t('maximumMessage');

  async function raiseLimit() {
    if (await sendRequest(updateInvite(teamId, { maxUses: raisedLimit }))) {
      dispatch(
        toastShown({
          title: t('inviteLimitSheet:toast', { limit: raisedLimit }),
        }),
      );
    }
  }

  return (
    <Banner
      variant={error ? 'error' : 'warning'}
      title={t('title', { count: Math.max(maxUses - uses, 0) })}
      message={getErrorMessage(error) ?? message}
      actionLabel={
        isPending ? t('raising') : t('raise', { limit: raisedLimit })
      }
      onAction={canRaiseLimit ? raiseLimit : undefined}
    />
  );
}
