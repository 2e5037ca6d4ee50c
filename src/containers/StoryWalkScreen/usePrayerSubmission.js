import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { recordPrayer } from '../../actions/prayerEvents';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { countCharacters } from '../../domain/text';
import { toastShown } from '../../reducers/toast';
import { selectNoteText } from '../../selectors/noteDrafts';
import { useServices } from '../../utils/hooks/useServices';

export function usePrayerSubmission(teamId, storyId) {
  const { t } = useTranslation('storyWalk');
  const { dispatch, getState } = useStore();
  const { crashReporter, createId, haptics } = useServices();
  // One id per walk, so that a repeated attempt cannot record a second prayer.
  const [eventId] = useState(createId);
  const [isSaved, setIsSaved] = useState(false);

  function showError(errorKey, values) {
    dispatch(
      toastShown({
        variant: 'error',
        title: t(`${errorKey}.title`),
        message: t(`${errorKey}.message`, values),
      }),
    );
  }

  async function submitPrayer() {
    const note = selectNoteText(getState(), teamId);
    if (countCharacters(note) > MAX_NOTE_LENGTH) {
      showError('noteTooLong', { maxLength: MAX_NOTE_LENGTH });
      return;
    }
    try {
      await dispatch(recordPrayer({ id: eventId, teamId, storyId, note }));
    } catch (error) {
      crashReporter.recordError(error);
      showError('saveFailed');
      return;
    }
    Keyboard.dismiss();
    haptics.playSuccess();
    setIsSaved(true);
  }

  return { isSaved, submitPrayer };
}
