import { createSlice } from '@reduxjs/toolkit';

import { filterByReadableTeam } from '../domain/teams';

import { cacheUpdated } from './cache';
import { prayerEventQueued } from './pendingEvents';

/**
 * @typedef {object} StretchChange A request that the server has not answered. It has one body.
 * @property {number} id
 * @property {string} stretchId
 * @property {string} teamId
 * @property {import('../api/generated/types').StretchCreate} [stretchCreate]
 * @property {import('../api/generated/types').StretchUpdate} [stretchUpdate]
 */

const initialState = {
  /**
   * The newest stretch of each team. `lastRemindedDate` exists only on this phone.
   * @type {(import('../api/generated/types').Stretch & { lastRemindedDate?: string })[]}
   */
  items: [],
  /** @type {StretchChange[]} Oldest first. */
  unsentChanges: [],
  nextChangeId: 1,
  lastReminderTime: null,
  /** The phone's zone when reminders were last reconciled. */
  lastTimeZone: null,
};

const UPDATABLE_FIELDS = [
  'reminderTime',
  'timezone',
  'snoozedUntil',
  'isAcknowledged',
];

function findStretch(state, stretchId) {
  return state.items.find(({ id }) => id === stretchId);
}

function queueChange(state, stretch, body) {
  state.unsentChanges.push({
    id: state.nextChangeId,
    stretchId: stretch.id,
    teamId: stretch.teamId,
    ...body,
  });
  state.nextChangeId += 1;
}

function applyUpdate(state, stretch, stretchUpdate) {
  Object.assign(stretch, stretchUpdate);
  queueChange(state, stretch, { stretchUpdate });
}

function mergeServerStretches(state, serverStretches) {
  const hasUnsentChanges = ({ teamId }) =>
    state.unsentChanges.some((change) => change.teamId === teamId);
  return [
    ...state.items.filter(hasUnsentChanges),
    ...serverStretches
      .filter((stretch) => !hasUnsentChanges(stretch))
      .map((stretch) => ({ ...findStretch(state, stretch.id), ...stretch })),
  ];
}

export const stretchesSlice = createSlice({
  name: 'stretches',
  initialState,
  reducers: {
    stretchStarted(state, { payload: { stretchCreate, createdAt } }) {
      state.items = [
        ...state.items.filter(({ teamId }) => teamId !== stretchCreate.teamId),
        {
          ...stretchCreate,
          snoozedUntil: null,
          state: 'active',
          isAcknowledged: false,
          createdAt,
        },
      ];
      queueChange(state, stretchCreate, { stretchCreate });
    },
    /** Sends only the fields that differ, so that another device's changes to the rest survive. */
    stretchChanged(state, { payload: changedStretch }) {
      const stretch = findStretch(state, changedStretch.id);
      const changedEntries = UPDATABLE_FIELDS.filter(
        (field) => changedStretch[field] !== stretch[field],
      ).map((field) => [field, changedStretch[field]]);
      Object.assign(stretch, changedStretch);
      if (changedEntries.length > 0) {
        queueChange(state, stretch, {
          stretchUpdate: Object.fromEntries(changedEntries),
        });
      }
    },
    stretchEnded(state, { payload: stretchId }) {
      applyUpdate(state, findStretch(state, stretchId), { state: 'ended' });
    },
    stretchRefused(state, { payload: stretchId }) {
      state.items = state.items.filter(({ id }) => id !== stretchId);
      state.unsentChanges = state.unsentChanges.filter(
        (change) => change.stretchId !== stretchId,
      );
    },
    stretchChangeSettled(state, { payload: changeId }) {
      state.unsentChanges = state.unsentChanges.filter(
        ({ id }) => id !== changeId,
      );
    },
    reminderTimeChosen(state, { payload: reminderTime }) {
      state.lastReminderTime = reminderTime;
    },
    timeZoneApplied(state, { payload: timeZone }) {
      state.lastTimeZone = timeZone;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { stretches, teams } }) => {
        if (stretches) {
          state.items = mergeServerStretches(state, stretches.stretches);
        }
        if (teams) {
          state.items = filterByReadableTeam(state.items, teams);
          state.unsentChanges = filterByReadableTeam(
            state.unsentChanges,
            teams,
          );
        }
      })
      .addCase(prayerEventQueued, (state, { payload: event }) => {
        const stretch = state.items.find(
          ({ teamId }) => teamId === event.teamId,
        );
        if (stretch?.snoozedUntil) {
          applyUpdate(state, stretch, { snoozedUntil: null });
        }
      }),
});

export const {
  stretchStarted,
  stretchChanged,
  stretchEnded,
  stretchRefused,
  stretchChangeSettled,
  reminderTimeChosen,
  timeZoneApplied,
} = stretchesSlice.actions;
