import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';

import { EndEarlyButton } from './EndEarlyButton';
import { NextReminderRow } from './NextReminderRow';
import { ReminderTimeRow } from './ReminderTimeRow';
import { SnoozeButton } from './SnoozeButton';
import { styles } from './styles';

export function ReminderSection({ summary, areRemindersOn }) {
  const { t } = useTranslation('stretch');
  const { stretch, nextReminderTimestamp, isSnoozed, snoozeOptions } = summary;

  return (
    <>
      <SectionHeading
        title={
          areRemindersOn ? t('reminderHeading') : t('remindersOff.heading')
        }
      />
      <ListGroup>
        {areRemindersOn && (
          <NextReminderRow
            timestamp={nextReminderTimestamp}
            isSnoozed={isSnoozed}
          />
        )}
        <ReminderTimeRow stretch={stretch} />
        <ButtonRow style={styles.buttons}>
          <SnoozeButton
            summary={summary}
            isDisabled={!areRemindersOn || snoozeOptions.length === 0}
          />
          <EndEarlyButton stretchId={stretch.id} />
        </ButtonRow>
      </ListGroup>
    </>
  );
}
