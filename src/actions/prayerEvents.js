import { callEndpoint } from '../api/callEndpoint';
import { getErrorCode } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { getLocalDate } from '../domain/calendarDates';
import { i18n } from '../i18n';
import { syncRequested } from '../reducers/cache';
import {
  pendingEventsLoaded,
  prayerEventQueued,
  prayerEventRefused,
  prayerEventSent,
} from '../reducers/pendingEvents';
import { toastShown } from '../reducers/toast';
import { selectPendingEvents } from '../selectors/prayerEvents';
import { selectUserId } from '../selectors/session';

import {
  deletePendingEvent,
  readPendingEvents,
  writePendingEvent,
} from './pendingEventStorage';

// No retry can change these answers. Any other failure leaves the event queued.
const REFUSAL_CODES = [
  'id_conflict',
  'invalid_request',
  'membership_not_active',
  'sender_role_required',
  'story_not_found',
];

/** Resolves once the prayer is on disk, and rejects if it could not be written. */
export function recordPrayer({ id, teamId, storyId, note }) {
  return async (dispatch, getState, { clock, storage }) => {
    const now = clock.getNow();
    const userId = selectUserId(getState());
    const event = {
      id,
      teamId,
      storyId,
      note: note?.trim() || null,
      prayedAt: new Date(now).toISOString(),
      localDate: getLocalDate(now, clock.getTimeZone()),
    };
    await writePendingEvent(storage, userId, event);
    if (selectUserId(getState()) === userId) {
      dispatch(prayerEventQueued(event));
      dispatch(syncRequested());
    }
  };
}

function sendPendingEvent(userId, event) {
  return async (dispatch, getState, { storage }) => {
    const { error } = await dispatch(
      callEndpoint(api.endpoints.createPrayerEvent, {
        prayerEventCreate: event,
      }),
    );
    if (error && !REFUSAL_CODES.includes(getErrorCode(error))) {
      return false;
    }
    if (error) {
      dispatch(prayerEventRefused(event));
      dispatch(
        toastShown({
          variant: 'info',
          title: i18n.t('errors:prayerRefusedTitle'),
          message: i18n.t('errors:prayerRefusedMessage'),
        }),
      );
    } else {
      dispatch(prayerEventSent(event));
    }
    await deletePendingEvent(storage, userId, event.id);
    return true;
  };
}

/** Sends the stored prayers in order. Resolves to false if one is left for a retry. */
export function sendPendingEvents() {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState());
    const isSameUser = () => selectUserId(getState()) === userId;
    const storedEvents = await readPendingEvents(storage, userId);
    if (storedEvents.length > 0 && isSameUser()) {
      dispatch(pendingEventsLoaded(storedEvents));
    }
    for (const event of selectPendingEvents(getState())) {
      if (!isSameUser() || !(await dispatch(sendPendingEvent(userId, event)))) {
        return false;
      }
    }
    return true;
  };
}
