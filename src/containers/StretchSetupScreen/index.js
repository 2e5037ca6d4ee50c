import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { startStretch } from '../../actions/stretches';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { computeEndDate } from '../../domain/plannedDays';
import { selectTimeZone, selectToday } from '../../selectors/device';
import { selectDefaultReminderTime } from '../../selectors/stretches';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';

import { LengthField } from './LengthField';
import { OptionGroup, OptionTile } from './OptionGroup';
import { PlanPreview } from './PlanPreview';
import { ReminderTimeField } from './ReminderTimeField';

const CADENCES = ['daily', 'every2', 'weekly'];
const DEFAULT_LENGTH_DAYS = 7;

export function StretchSetupScreen({ teamId, onStarted, onClose }) {
  const { t } = useTranslation('stretchSetup');
  const dispatch = useDispatch();
  const { team, isActive, hasPrayedToday } = useTeamStretch(teamId);
  const today = useSelector(selectToday);
  const timezone = useSelector(selectTimeZone);
  const defaultReminderTime = useSelector(selectDefaultReminderTime);
  const [lengthDays, setLengthDays] = useState(DEFAULT_LENGTH_DAYS);
  const [cadence, setCadence] = useState('daily');
  const [reminderTime, setReminderTime] = useState(defaultReminderTime);
  // The active stretch can also arrive from another device.
  useDeferredClose(isActive, onStarted);
  useDeferredClose(!team, onClose);

  if (!team) {
    return <Screen />;
  }

  const draftStretch = {
    teamId,
    startDate: today,
    endDate: computeEndDate(today, lengthDays),
    cadence,
    reminderTime,
    timezone,
    state: 'active',
  };

  function handleStart() {
    dispatch(startStretch({ teamId, lengthDays, cadence, reminderTime }));
  }

  return (
    <Screen
      header={<NavigationHeader title={t('title')} onClose={onClose} />}
      isFooterAlwaysPinned
      footer={<Button label={t('start')} onPress={handleStart} />}
    >
      <PageHeading
        title={t('heading', { goerName: team.goerName })}
        subtitle={t('explanation')}
      />
      <LengthField lengthDays={lengthDays} onChange={setLengthDays} />
      <OptionGroup title={t('cadenceHeading')}>
        {CADENCES.map((option) => (
          <OptionTile
            key={option}
            label={t(`cadences.${option}`)}
            isSelected={option === cadence}
            onSelect={() => setCadence(option)}
          />
        ))}
      </OptionGroup>
      <ReminderTimeField
        draftStretch={draftStretch}
        hasPrayedToday={hasPrayedToday}
        onChange={setReminderTime}
      />
      <PlanPreview draftStretch={draftStretch} lengthDays={lengthDays} />
    </Screen>
  );
}
