// Each change applies to the store at once and joins the queue that the sync routine sends.
import { getLocalDate } from '../domain/calendarDates';
import { computeEndDate, getStretchState } from '../domain/plannedDays';
import {
  computeSnoozeOptions,
  findTodayReminderTimestamp,
  rescheduleStretch,
} from '../domain/snooze';
import { syncRequested } from '../reducers/cache';
import {
  reminderTimeChosen,
  stretchChanged,
  stretchEnded,
  stretchStarted,
} from '../reducers/stretches';
import { selectPrayerEvents } from '../selectors/prayerEvents';
import { selectStretch, selectTeamStretch } from '../selectors/stretches';

/** `stretch` is undefined when its team has left the store under an open screen or notification. */
function isStretchActive(stretch, now) {
  return Boolean(stretch) && getStretchState(stretch, now) === 'active';
}

/** Starts a stretch today, unless the team has an active one. */
export function startStretch({ teamId, lengthDays, cadence, reminderTime }) {
  return (dispatch, getState, { clock, createId }) => {
    const now = clock.getNow();
    if (isStretchActive(selectTeamStretch(getState(), teamId), now)) {
      return;
    }
    const timezone = clock.getTimeZone();
    const startDate = getLocalDate(now, timezone);
    dispatch(
      stretchStarted({
        stretchCreate: {
          id: createId(),
          teamId,
          startDate,
          endDate: computeEndDate(startDate, lengthDays),
          cadence,
          reminderTime,
          timezone,
        },
        createdAt: new Date(now).toISOString(),
      }),
    );
    dispatch(reminderTimeChosen(reminderTime));
    dispatch(syncRequested());
  };
}

/**
 * Snoozes the reminder due at `reminderTimestamp`, by default today's. Does nothing if `option`
 * would land after the stretch.
 */
export function snoozeReminder({ stretchId, option, reminderTimestamp }) {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const stretch = selectStretch(getState(), stretchId);
    if (!isStretchActive(stretch, now)) {
      return;
    }
    const prayerEvents = selectPrayerEvents(getState());
    const timestamp =
      reminderTimestamp ??
      findTodayReminderTimestamp({ stretch, prayerEvents, now });
    const snoozeOptions = timestamp
      ? computeSnoozeOptions({ stretch, reminderTimestamp: timestamp, now })
      : [];
    const snooze = snoozeOptions.find((entry) => entry.option === option);
    if (snooze) {
      const snoozedUntil = new Date(snooze.timestamp).toISOString();
      dispatch(stretchChanged({ ...stretch, snoozedUntil }));
      dispatch(syncRequested());
    }
  };
}

/** A time later today gives a reminder today, even if one has already fired. */
export function changeReminderTime({ stretchId, reminderTime }) {
  return (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const stretch = selectStretch(getState(), stretchId);
    if (
      !isStretchActive(stretch, now) ||
      stretch.reminderTime === reminderTime
    ) {
      return;
    }
    dispatch(
      stretchChanged({
        ...rescheduleStretch(stretch, { reminderTime }, now),
        lastRemindedDate: undefined,
      }),
    );
    dispatch(reminderTimeChosen(reminderTime));
    dispatch(syncRequested());
  };
}

export function endStretch(stretchId) {
  return (dispatch, getState, { clock }) => {
    if (isStretchActive(selectStretch(getState(), stretchId), clock.getNow())) {
      dispatch(stretchEnded(stretchId));
      dispatch(syncRequested());
    }
  };
}

export function acknowledgeStretch(stretchId) {
  return (dispatch, getState) => {
    const stretch = selectStretch(getState(), stretchId);
    if (stretch) {
      dispatch(stretchChanged({ ...stretch, isAcknowledged: true }));
      dispatch(syncRequested());
    }
  };
}
