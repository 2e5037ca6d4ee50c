import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { changeReminderTime } from '../../actions/stretches';
import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useServices } from '../../utils/hooks/useServices';

export function ReminderTimeRow({ stretch }) {
  const { t } = useTranslation('stretch');
  const dispatch = useDispatch();
  const { TimePicker } = useServices();
  const { formatTime } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(reminderTime) {
    setIsPickerOpen(false);
    dispatch(changeReminderTime({ stretchId: stretch.id, reminderTime }));
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('reminderTime')}
        value={formatTime(stretch.reminderTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      <TimePicker
        isOpen={isPickerOpen}
        title={t('reminderTime')}
        value={stretch.reminderTime}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
