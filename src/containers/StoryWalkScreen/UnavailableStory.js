import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { FlowMessage } from '../../components/FlowMessage';
import { Screen } from '../../components/Screen';
import { isTeamReadable } from '../../domain/teams';
import { selectHasNoteDraft } from '../../selectors/noteDrafts';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

function getReasonKey(team, hasNoteDraft) {
  if (team?.archived) {
    return 'teamClosed';
  }
  if (!team || !isTeamReadable(team)) {
    return 'membershipEnded';
  }
  return hasNoteDraft ? 'storyRemovedWithNote' : 'storyRemoved';
}

export function UnavailableStory({ team, onClose }) {
  const { t } = useTranslation('storyWalk');
  const hasNoteDraft = useSelector((state) =>
    selectHasNoteDraft(state, team?.id),
  );
  const title = t('unavailableTitle');
  const message = t(`unavailableReasons.${getReasonKey(team, hasNoteDraft)}`, {
    goerName: team?.goerName,
  });
  useAnnouncement(title, message);

  return (
    <Screen
      tone="walk"
      isCentered
      footer={<Button label={t('common:close')} onPress={onClose} />}
    >
      <FlowMessage
        illustration="story"
        title={title}
        titlePreset="title"
        message={message}
      />
    </Screen>
  );
}
