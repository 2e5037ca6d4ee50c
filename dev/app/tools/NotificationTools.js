import { useServices } from '../../../src/utils/hooks/useServices';

import { changeSystemSetting } from './changeSystemSetting';
import { formatClockTime } from './formatClockTime';
import { usePolledValue } from './usePolledValue';

function DisplayedNotification({ id, title, body, actions = [] }) {
  const { notifications } = useServices();

  return (
    <article>
      <p>
        <strong>{title}</strong>
        <br />
        {body}
      </p>
      <div className="tools-row">
        <button onClick={() => notifications.pressNotification(id)}>
          Open
        </button>
        {actions.map((action) => (
          <button
            key={action}
            onClick={() => notifications.pressAction(id, action)}
          >
            {notifications.getChannelLabels()?.[action]}
          </button>
        ))}
      </div>
    </article>
  );
}

export function NotificationTools() {
  const { appState, clock, notifications } = useServices();
  const permission = usePolledValue(notifications.getPermission);
  const displayed = usePolledValue(notifications.getDisplayed) ?? [];
  const scheduled = usePolledValue(notifications.getScheduled) ?? [];

  const changePermission = ({ target }) =>
    changeSystemSetting(appState, () =>
      notifications.setPermission(target.value),
    );

  return (
    <section>
      <header>
        <h2>Notifications</h2>
        <select
          aria-label="Notification permission"
          value={permission ?? 'undetermined'}
          onChange={changePermission}
        >
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </header>
      {displayed.map((notification) => (
        <DisplayedNotification key={notification.id} {...notification} />
      ))}
      <details>
        <summary>{scheduled.length} scheduled</summary>
        {scheduled.map(({ id, title, timestamp }) => (
          <p key={id}>
            {formatClockTime(clock, timestamp)} <small>{title}</small>
          </p>
        ))}
      </details>
    </section>
  );
}
