import moment from 'moment-timezone';

import { useServices } from '../../../src/utils/hooks/useServices';

import { changeSystemSetting } from './changeSystemSetting';
import { formatClockTime } from './formatClockTime';
import { usePolledValue } from './usePolledValue';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const TIME_ZONE_OPTIONS = moment.tz
  .names()
  .map((name) => <option key={name}>{name}</option>);

export function ClockTools() {
  const { appState, clock, notifications } = useServices();
  const currentTime = usePolledValue(() => formatClockTime(clock));
  const nextReminder = usePolledValue(() => notifications.getScheduled()[0]);

  const changeTimeZone = ({ target }) =>
    changeSystemSetting(appState, () => clock.setTimeZone(target.value));

  return (
    <section>
      <header>
        <h2>Phone clock</h2>
        <small>{currentTime}</small>
      </header>
      <div className="tools-row">
        <button onClick={() => clock.advanceBy(HOUR_MS)}>+1 hour</button>
        <button onClick={() => clock.advanceBy(DAY_MS)}>+1 day</button>
        <button
          disabled={!nextReminder}
          onClick={() => clock.setNow(nextReminder.timestamp)}
        >
          To next reminder
        </button>
      </div>
      <div className="tools-row">
        <select
          aria-label="Time zone"
          defaultValue={clock.getTimeZone()}
          onChange={changeTimeZone}
        >
          {TIME_ZONE_OPTIONS}
        </select>
        <button onClick={() => clock.advanceBy(-clock.getOffsetMs())}>
          Reset time
        </button>
      </div>
    </section>
  );
}
