import { i18n } from '../i18n';

const MESSAGE_KEYS_BY_STATUS = {
  FETCH_ERROR: 'unreachable',
  TIMEOUT_ERROR: 'timeout',
};

/**
 * Undefined for a network failure, and for a response that came from a proxy instead of the API.
 * @returns {import('./generated/types').ErrorCode | undefined}
 */
export function getErrorCode(error) {
  return error?.data?.code;
}

/** Returns the user text for a request's `error`, or undefined when there is no error. */
export function getErrorMessage(error) {
  if (!error) {
    return undefined;
  }
  const key = getErrorCode(error) ?? MESSAGE_KEYS_BY_STATUS[error.status];
  const minuteCount = Math.ceil((error.data?.retryAfterSeconds ?? 1) / 60);
  return i18n.t([`errors:${key}`, 'errors:unexpected'], { count: minuteCount });
}
