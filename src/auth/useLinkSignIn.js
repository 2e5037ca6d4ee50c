import { useDispatch, useSelector } from 'react-redux';

import { signInWithLink } from '../actions/signIn';
import { getErrorCode } from '../api/errors';
import { selectLinkAttempt } from '../selectors/signIn';

// No retry can change these answers.
const REFUSAL_CODES = ['invalid_request', 'sign_in_expired'];

function getAttemptStatus(error) {
  if (!error) {
    return 'pending';
  }
  return REFUSAL_CODES.includes(getErrorCode(error)) ? 'refused' : 'failed';
}

/** Follows the attempt that the `linkOpened` listener starts, possibly before any screen exists. */
export function useLinkSignIn() {
  const dispatch = useDispatch();
  const { token, error } = useSelector(selectLinkAttempt) ?? {};

  return {
    status: getAttemptStatus(error),
    error,
    retrySignIn: () => dispatch(signInWithLink(token)),
  };
}
