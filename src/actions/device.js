import {
  clockChanged,
  connectivityChanged,
  foregroundChanged,
  linkOpened,
} from '../reducers/device';
import { selectSessionStatus } from '../selectors/session';

import { restoreSession } from './session';

export function readClock() {
  return (dispatch, getState, { clock }) => {
    dispatch(
      clockChanged({
        now: clock.getNow(),
        timeZone: clock.getTimeZone(),
        uses24HourClock: clock.uses24HourClock(),
      }),
    );
  };
}

/** Catches up after a suspension, during which time passed and the keychain may have unlocked. */
export function resumeApp() {
  return async (dispatch, getState) => {
    dispatch(readClock());
    if (selectSessionStatus(getState()) === 'unreadable') {
      await dispatch(restoreSession());
    }
  };
}

/** Forwards the device's events to the store for the lifetime of the process. */
export function observeDevice() {
  return (dispatch, getState, { appState, clock, links, network }) => {
    clock.addListener(() => dispatch(readClock()));
    network.addListener((isOnline) => dispatch(connectivityChanged(isOnline)));
    appState.addListener((isForeground) => {
      if (isForeground) {
        dispatch(resumeApp());
      }
      dispatch(foregroundChanged(isForeground));
    });
    links.addListener((url) => dispatch(linkOpened(url)));
  };
}
