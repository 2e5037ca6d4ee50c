import {
  convertToTimeZone,
  isStretchClosed,
  moveToTimeZone,
} from '../domain/stretchTimeZone';
import { syncRequested } from '../reducers/cache';
import { stretchChanged, timeZoneApplied } from '../reducers/stretches';
import { selectTimeZone } from '../selectors/device';
import {
  selectLastTimeZone,
  selectStoredStretches,
} from '../selectors/stretches';

/** A due trigger can still be pending: Android delivers late, and iOS follows the wall clock. */
function findDeliveredUntil(stretch, pendingReminders, now) {
  const undeliveredTimestamps = pendingReminders
    .filter(({ stretchId }) => stretchId === stretch.id)
    .map(({ timestamp }) => timestamp);
  return Math.min(now, Math.min(...undeliveredTimestamps) - 1);
}

/**
 * Updates `timezone` if this phone's zone has changed. A different zone on the server causes no
 * write, because two devices in different zones would overwrite each other without end.
 */
export function applyTimeZoneChange(pendingReminders) {
  return (dispatch, getState, { clock }) => {
    const previousTimeZone = selectLastTimeZone(getState());
    const timeZone = selectTimeZone(getState());
    if (timeZone === previousTimeZone) {
      return;
    }
    dispatch(timeZoneApplied(timeZone));
    if (!previousTimeZone) {
      return;
    }
    const openStretches = selectStoredStretches(getState())
      .filter((stretch) => !isStretchClosed(stretch))
      .map((stretch) => convertToTimeZone(stretch, previousTimeZone));
    for (const stretch of openStretches) {
      const deliveredUntil = findDeliveredUntil(
        stretch,
        pendingReminders,
        clock.getNow(),
      );
      dispatch(
        stretchChanged(moveToTimeZone(stretch, timeZone, deliveredUntil)),
      );
    }
    dispatch(syncRequested());
  };
}
