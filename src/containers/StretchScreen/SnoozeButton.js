import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { snoozeReminder } from '../../actions/stretches';
import { ActionSheet } from '../../components/ActionSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useStretchFormat } from '../../utils/hooks/useStretchFormat';

const ICONS_BY_OPTION = { oneHour: AlarmClock, tomorrow: Sunrise };

export function SnoozeButton({ summary, isDisabled }) {
  const { t } = useTranslation('stretch');
  const dispatch = useDispatch();
  const { formatDate, formatInstantTime, getInstantDate } = useDateFormat();
  const { formatReminder } = useStretchFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { stretch, snoozeOptions, prayedDayCount, plannedDayCount } = summary;
  const unplannedOption = snoozeOptions.find((entry) => !entry.isPlannedDate);

  const formatWeekday = (timestamp) =>
    formatDate(getInstantDate(timestamp), 'weekday');

  const buildAction = ({ option, timestamp }) => ({
    icon: ICONS_BY_OPTION[option],
    title: t(`snoozeOptions.${option}`),
    subtitle:
      option === 'tomorrow'
        ? t('stretchDates:reminder.thisWeek', {
            weekday: formatWeekday(timestamp),
            time: formatInstantTime(timestamp),
          })
        : formatReminder(timestamp),
    onPress: () => dispatch(snoozeReminder({ stretchId: stretch.id, option })),
  });

  // The options expire under an open sheet at midnight, or after a prayer on another device.
  if (isSheetOpen && isDisabled) {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Button
        label={t('snooze')}
        icon={AlarmClock}
        variant="outlined"
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('snoozeTitle')}
        actions={snoozeOptions.map(buildAction)}
        onClose={() => setIsSheetOpen(false)}
      >
        {unplannedOption && (
          <Banner
            title={t('unplannedSnoozeTitle', {
              weekday: formatWeekday(unplannedOption.timestamp),
            })}
            message={t('unplannedSnoozeMessage', {
              prayedDayCount,
              plannedDayCount,
            })}
          />
        )}
      </ActionSheet>
    </>
  );
}
