import { createAction, createSlice } from '@reduxjs/toolkit';

/** The payload is the URL that launched or reached the app. */
export const linkOpened = createAction('device/linkOpened');

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: false,
    now: 0,
    timeZone: 'UTC',
    uses24HourClock: false,
  },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
    clockChanged(state, { payload: { now, timeZone, uses24HourClock } }) {
      Object.assign(state, { now, timeZone, uses24HourClock });
    },
  },
});

export const { connectivityChanged, foregroundChanged, clockChanged } =
  deviceSlice.actions;
