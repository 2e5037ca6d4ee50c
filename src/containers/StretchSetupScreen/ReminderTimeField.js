import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { computeReminderSchedule } from '../../domain/reminderSchedule';
import { selectNow } from '../../selectors/device';
import { selectPrayerEvents } from '../../selectors/prayerEvents';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useServices } from '../../utils/hooks/useServices';
import { useStretchFormat } from '../../utils/hooks/useStretchFormat';

export function ReminderTimeField({ draftStretch, hasPrayedToday, onChange }) {
  const { t } = useTranslation('stretchSetup');
  const { TimePicker } = useServices();
  const { formatTime } = useDateFormat();
  const { formatFirstReminder } = useStretchFormat();
  const now = useSelector(selectNow);
  const prayerEvents = useSelector(selectPrayerEvents);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [firstReminder] = computeReminderSchedule({
    stretches: [draftStretch],
    prayerEvents,
    now,
  });

  function handleConfirm(reminderTime) {
    setIsPickerOpen(false);
    onChange(reminderTime);
  }

  return (
    <>
      <Card onPress={() => setIsPickerOpen(true)}>
        <ListRow
          icon={Bell}
          title={t('reminderTime')}
          subtitle={
            firstReminder && formatFirstReminder(firstReminder.timestamp)
          }
          trailing={<Badge label={formatTime(draftStretch.reminderTime)} />}
        />
      </Card>
      {!firstReminder && (
        <Banner
          icon={BellOff}
          title={t('noReminderTitle')}
          message={
            hasPrayedToday
              ? t('noReminderPrayedToday')
              : t('noReminderTimePassed')
          }
        />
      )}
      <TimePicker
        isOpen={isPickerOpen}
        title={t('reminderTime')}
        value={draftStretch.reminderTime}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
