import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectSenderTeams } from '../../selectors/teams';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';

/** Returns the screen's texts. `sample` has the wording of a real notification. */
export function useExplanation(teamId) {
  const { t } = useTranslation('notificationPermission');
  const { formatDate, formatTime } = useDateFormat();
  const { team, summary } = useTeamStretch(teamId);
  const senderTeams = useSelector(selectSenderTeams);

  if (summary) {
    const { endDate, reminderTime } = summary.stretch;
    return {
      title: t('stretch.title'),
      message: t('stretch.message', { endDate: formatDate(endDate, 'long') }),
      allowLabel: t('stretch.allow'),
      sample: {
        title: team.name,
        body: t('notifications:reminderBody'),
        time: formatTime(reminderTime),
      },
    };
  }

  const sampleTeam = senderTeams.find(({ archived }) => !archived);
  return {
    title: t('general.title'),
    message: t('general.message'),
    allowLabel: t('general.allow'),
    sample: {
      title: sampleTeam?.name ?? t('sampleTitle'),
      body: t('notifications:pushBodies.update'),
      time: t('sampleTime'),
    },
  };
}
