import { useEffect, useEffectEvent, useId } from 'react';
import { useSelector } from 'react-redux';

import { getErrorCode } from '../../api/errors';
import {
  usePreviewInviteCodeMutation,
  useRedeemInviteCodeMutation,
} from '../../api/generated/endpoints';
import { isCodeComplete } from '../../domain/inviteCodeEntry';
import { selectIsOnline } from '../../selectors/device';

const isRefused = ({ error }) =>
  getErrorCode(error) === 'invite_code_not_active';

function getStatus({ code, lookup, redemption, isOnline }) {
  if (!isCodeComplete(code)) {
    return 'incomplete';
  }
  if (isRefused(lookup) || isRefused(redemption)) {
    return 'notActive';
  }
  if (lookup.isSuccess) {
    return 'found';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (getErrorCode(lookup.error) === 'invite_code_rate_limited') {
    return 'rateLimited';
  }
  return lookup.isError ? 'failed' : 'checking';
}

/** Looks up `code` as soon as it is complete and the phone is online. */
export function useInvitation(code) {
  const isOnline = useSelector(selectIsOnline);
  // Results are kept per screen instance and code. Entering a code again therefore costs no
  // attempt, and a late response cannot appear under another code.
  const fixedCacheKey = `${useId()}/${code}`;
  const [previewInviteCode, lookup] = usePreviewInviteCodeMutation({
    fixedCacheKey: `${fixedCacheKey}/preview`,
  });
  const [redeemInviteCode, redemption] = useRedeemInviteCodeMutation({
    fixedCacheKey: `${fixedCacheKey}/redeem`,
  });

  function lookUpCode() {
    redemption.reset();
    previewInviteCode({ invitePreviewRequest: { code } });
  }

  function redeemCode(displayName) {
    const { previewToken } = lookup.data;
    return redeemInviteCode({
      inviteRedemption: { code, previewToken, displayName },
    });
  }

  const lookUpUnansweredCode = useEffectEvent(() => {
    if (lookup.isUninitialized || (lookup.isError && !isRefused(lookup))) {
      lookUpCode();
    }
  });

  useEffect(() => {
    if (isOnline && isCodeComplete(code)) {
      lookUpUnansweredCode();
    }
  }, [code, isOnline]);

  return {
    status: getStatus({ code, lookup, redemption, isOnline }),
    lookup,
    redemption,
    lookUpCode,
    redeemCode,
  };
}
