import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useStretchFormat } from '../../utils/hooks/useStretchFormat';

/** `timestamp` is null when the stretch has no reminder left. */
export function NextReminderRow({ timestamp, isSnoozed }) {
  const { t } = useTranslation('stretch');
  const { formatReminder } = useStretchFormat();
  const reminderText = timestamp && formatReminder(timestamp);
  useAnnouncement(isSnoozed && t('snoozed'), isSnoozed && reminderText);

  if (!timestamp) {
    return (
      <ListRow
        accessible
        icon={BellOff}
        title={t('noReminderTitle')}
        subtitle={t('noReminderHint')}
      />
    );
  }

  return (
    <ListRow
      accessible
      icon={isSnoozed ? AlarmClock : Bell}
      title={reminderText}
      subtitle={isSnoozed ? t('snoozed') : t('skipHint')}
    />
  );
}
