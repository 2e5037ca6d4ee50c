import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { requestSignInEmail, verifySignInEmail } from '../actions/signIn';
import { getErrorCode, getErrorMessage } from '../api/errors';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../domain/signInInput';
import { toastShown } from '../reducers/toast';
import { useExclusiveCallback } from '../utils/hooks/useExclusiveCallback';
import { useRequest } from '../utils/hooks/useRequest';

// No retry can change these answers.
const REFUSAL_CODES = [
  'sign_in_code_incorrect',
  'sign_in_code_locked',
  'sign_in_expired',
];

/** Digits that do not fit after `previousCode` replace it, as after a paste or a refused code. */
function parseEditedCode(previousCode, text) {
  const addedDigits = text.startsWith(previousCode)
    ? normalizeSignInCode(text.slice(previousCode.length))
    : '';
  return previousCode.length + addedDigits.length > SIGN_IN_CODE_LENGTH
    ? addedDigits
    : normalizeSignInCode(text);
}

/** Holds the number typed for `email`, and verifies it on its last digit. */
export function useCodeSignIn(email) {
  const { t } = useTranslation('signInCode');
  const dispatch = useDispatch();
  const verification = useRequest();
  const resend = useRequest();
  const [code, setCode] = useState('');
  const [isTooLong, setIsTooLong] = useState(false);

  function clearErrors() {
    verification.clearError();
    resend.clearError();
    setIsTooLong(false);
  }

  const verifyCode = (completeCode) =>
    verification.sendRequest(verifySignInEmail({ email, code: completeCode }));

  // Edits are dropped during verification. Disabling the input would close the keyboard.
  const changeCode = useExclusiveCallback((text) => {
    const nextCode = parseEditedCode(code, text);
    if (nextCode === code) {
      return;
    }
    clearErrors();
    if (nextCode.length > SIGN_IN_CODE_LENGTH) {
      setIsTooLong(true);
      return;
    }
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      return verifyCode(nextCode);
    }
  });

  async function resendEmail() {
    clearErrors();
    if (await resend.sendRequest(requestSignInEmail(email))) {
      setCode('');
      dispatch(
        toastShown({ title: t('resentTitle'), message: t('resentMessage') }),
      );
    }
  }

  const hasFailed = Boolean(verification.error);
  const errorCode = getErrorCode(verification.error);
  return {
    code,
    changeCode,
    isVerifying: verification.isPending,
    errorMessage: isTooLong
      ? t('tooLong')
      : getErrorMessage(verification.error ?? resend.error),
    /** True after a failure that another typed number cannot fix. */
    isBlocked: hasFailed && errorCode !== 'sign_in_code_incorrect',
    canRetry: hasFailed && !REFUSAL_CODES.includes(errorCode),
    retryVerification: () => verifyCode(code),
    isResending: resend.isPending,
    resendEmail,
  };
}
