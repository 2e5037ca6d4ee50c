import { createSelector } from '@reduxjs/toolkit';

import { compareInstants, getLocalDate } from '../domain/calendarDates';
import {
  computeStretchProgress,
  getStretchState,
  isPlannedDate,
} from '../domain/plannedDays';
import { computeReminderSchedule } from '../domain/reminderSchedule';
import {
  computeSnoozeOptions,
  findTodayReminderTimestamp,
} from '../domain/snooze';
import { convertToTimeZone } from '../domain/stretchTimeZone';
import { filterByReadableTeam } from '../domain/teams';

import { selectNow, selectTimeZone } from './device';
import { selectPrayerEvents } from './prayerEvents';
import { selectTeams } from './teams';

const INITIAL_REMINDER_TIME = '08:00';

// The default cache holds a result for each value of `now`. This bound must exceed the team count.
const MAX_CACHED_SUMMARY_COUNT = 200;

export const selectUnsentStretchChanges = (state) =>
  state.stretches.unsentChanges;

export const selectLastTimeZone = (state) => state.stretches.lastTimeZone;

/** The newest stretch of each team, in the zone that the server has or will get. */
export const selectStoredStretches = (state) => state.stretches.items;

/** The newest stretch of each team, on this phone's wall clock. */
export const selectStretches = createSelector(
  [selectStoredStretches, selectTeams, selectTimeZone],
  (stretches, teams, timeZone) =>
    filterByReadableTeam(stretches, teams).map((stretch) =>
      convertToTimeZone(stretch, timeZone),
    ),
);

export const selectStretch = (state, stretchId) =>
  selectStretches(state).find(({ id }) => id === stretchId);

export const selectTeamStretch = (state, teamId) =>
  selectStretches(state).find((stretch) => stretch.teamId === teamId);

function summarizeReminders({ stretch, prayerEvents, now }) {
  const [nextReminder] = computeReminderSchedule({
    stretches: [stretch],
    prayerEvents,
    now,
  });
  const nextReminderTimestamp = nextReminder?.timestamp ?? null;
  const reminderTimestamp = findTodayReminderTimestamp({
    stretch,
    prayerEvents,
    now,
  });
  return {
    nextReminderTimestamp,
    isSnoozed: nextReminderTimestamp === Date.parse(stretch.snoozedUntil),
    snoozeOptions: reminderTimestamp
      ? computeSnoozeOptions({ stretch, reminderTimestamp, now })
      : [],
  };
}

const selectLocalSummary = createSelector(
  [selectTeamStretch, selectPrayerEvents, selectNow],
  (stretch, prayerEvents, now) =>
    stretch && {
      stretch,
      state: getStretchState(stretch, now),
      isTodayPlanned: isPlannedDate(
        stretch,
        getLocalDate(now, stretch.timezone),
      ),
      ...computeStretchProgress({ stretch, prayerEvents }),
      ...summarizeReminders({ stretch, prayerEvents, now }),
    },
  { memoizeOptions: { maxSize: MAX_CACHED_SUMMARY_COUNT } },
);

const selectIsStretchSynced = (state, teamId) =>
  selectUnsentStretchChanges(state).every((change) => change.teamId !== teamId);

/** What the screens show of the newest stretch of `teamId`, or null if it has none. */
export const selectStretchSummary = createSelector(
  [selectLocalSummary, selectIsStretchSynced],
  (summary, isSynced) => (summary ? { ...summary, isSynced } : null),
);

/** A completed stretch for which the sender has not been thanked, or null. */
export const selectUnacknowledgedStretch = (state) =>
  selectStretches(state).find(
    (stretch) =>
      !stretch.isAcknowledged &&
      getStretchState(stretch, selectNow(state)) === 'completed',
  ) ?? null;

/** The time last chosen on this phone, else that of the account's newest stretch. */
export function selectDefaultReminderTime(state) {
  const [newestStretch] = [...selectStoredStretches(state)].sort(
    (first, second) => compareInstants(second.createdAt, first.createdAt),
  );
  return (
    state.stretches.lastReminderTime ??
    newestStretch?.reminderTime ??
    INITIAL_REMINDER_TIME
  );
}
