import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { selectNextStory } from '../../domain/storySelection';
import { toastDismissed, toastShown } from '../../reducers/toast';
import { selectIsOnline } from '../../selectors/device';
import { selectTeamStories } from '../../selectors/stories';
import { selectTeam } from '../../selectors/teams';
import { ReportSheet } from '../ReportSheet';
import { StoryWalk } from '../StoryWalk';

import { DraftNoteField } from './DraftNoteField';
import { PrayerConfirmation } from './PrayerConfirmation';
import { UnavailableStory } from './UnavailableStory';
import { usePrayerSubmission } from './usePrayerSubmission';

/** Without `requestedStoryId`, it walks the team's next story. */
export function StoryWalkScreen({
  teamId,
  requestedStoryId,
  onPrayed,
  onClose,
}) {
  const { t } = useTranslation('storyWalk');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const team = useSelector((state) => selectTeam(state, teamId));
  const stories = useSelector((state) => selectTeamStories(state, teamId));
  // Chosen once, because a new update or this walk's own prayer changes the next story.
  const [storyId] = useState(
    () => requestedStoryId ?? selectNextStory(stories)?.id,
  );
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { isSaved, submitPrayer } = usePrayerSubmission(teamId, storyId);
  const story = stories.find(({ id }) => id === storyId);

  // A toast from the previous screen would cover the story.
  useEffect(() => {
    dispatch(toastDismissed());
  }, [dispatch]);

  function finishWalk() {
    const messageKey = isOnline ? 'savedMessage' : 'savedOfflineMessage';
    onPrayed();
    dispatch(
      toastShown({
        title: t('savedTitle'),
        message: t(messageKey, { goerName: team.goerName }),
      }),
    );
  }

  if (!team || !story) {
    return <UnavailableStory team={team} onClose={onClose} />;
  }
  return (
    <>
      <StoryWalk
        team={team}
        story={story}
        headerAction={
          <IconButton
            icon={Flag}
            label={t('report')}
            onPress={() => setIsReportOpen(true)}
          />
        }
        noteField={<DraftNoteField team={team} storyId={storyId} />}
        finishButtonProps={{
          label: t('prayed'),
          icon: Heart,
          isDisabled: isSaved,
          onPress: submitPrayer,
        }}
        onClose={onClose}
      />
      {isSaved && <PrayerConfirmation onFinished={finishWalk} />}
      <ReportSheet
        isOpen={isReportOpen}
        storyId={storyId}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
