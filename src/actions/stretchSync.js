import { callEndpoint } from '../api/callEndpoint';
import { getErrorCode, getErrorMessage } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { i18n } from '../i18n';
import { CACHED_RESOURCES, cacheInvalidated } from '../reducers/cache';
import { stretchChangeSettled, stretchRefused } from '../reducers/stretches';
import { toastShown } from '../reducers/toast';
import { selectUnsentStretchChanges } from '../selectors/stretches';

// No retry can change these answers. Any other failure leaves the change queued.
const REFUSAL_CODES = [
  'id_conflict',
  'invalid_request',
  'membership_not_active',
  'sender_role_required',
  'stretch_already_active',
  'stretch_not_found',
];

function sendChange({ stretchId, stretchCreate, stretchUpdate }) {
  return stretchCreate
    ? callEndpoint(api.endpoints.createStretch, { stretchCreate })
    : callEndpoint(api.endpoints.updateStretch, { stretchId, stretchUpdate });
}

function describeRefusedStretch(error) {
  return getErrorCode(error) === 'stretch_already_active'
    ? {
        title: i18n.t('notifications:stretchAlreadyActiveTitle'),
        message: i18n.t('notifications:stretchAlreadyActiveMessage'),
      }
    : {
        title: i18n.t('notifications:stretchRefusedTitle'),
        message: getErrorMessage(error),
      };
}

/** The refresh restores the server's version of the stretch. */
function revertChange(change, error) {
  return (dispatch) => {
    if (change.stretchCreate) {
      dispatch(stretchRefused(change.stretchId));
      dispatch(
        toastShown({ variant: 'info', ...describeRefusedStretch(error) }),
      );
    }
    dispatch(cacheInvalidated(CACHED_RESOURCES));
  };
}

/** Sends the queued stretch changes in order. Resolves to false if one is left for a retry. */
export function sendStretchChanges() {
  return async (dispatch, getState) => {
    while (selectUnsentStretchChanges(getState()).length > 0) {
      const [change] = selectUnsentStretchChanges(getState());
      const { error } = await dispatch(sendChange(change));
      if (error && !REFUSAL_CODES.includes(getErrorCode(error))) {
        return false;
      }
      dispatch(stretchChangeSettled(change.id));
      if (error) {
        dispatch(revertChange(change, error));
      }
    }
    return true;
  };
}
