import { usePreventRemove } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ActionSheet } from '../../components/ActionSheet';
import { storyDraftRemoved } from '../../reducers/storyDrafts';
import { selectHasUnsavedEdits } from '../../selectors/storyDrafts';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';

/** Asks about unsaved edits before the screen closes, and closes it once `form` is saved. */
export function LeaveGuard({ form: { draft, submission }, onClose }) {
  const { t } = useTranslation('storyForm', { keyPrefix: 'leave' });
  const dispatch = useDispatch();
  const hasUnsavedEdits = useSelector((state) =>
    selectHasUnsavedEdits(state, draft.id),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isAnswered, setIsAnswered] = useState(false);
  const shouldClose = isAnswered || submission.phase === 'saved';

  usePreventRemove(hasUnsavedEdits && !shouldClose, () => {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  });
  useDeferredClose(shouldClose, onClose);

  function leaveScreen() {
    submission.stopUpload();
    setIsAnswered(true);
  }

  function discardEdits() {
    leaveScreen();
    dispatch(storyDraftRemoved(draft.id));
  }

  return (
    <ActionSheet
      // A save request cannot be recalled, so the question waits for its result.
      isOpen={isSheetOpen && !shouldClose && submission.phase !== 'saving'}
      title={t('title')}
      actions={[
        {
          icon: Bookmark,
          title: t('keep'),
          subtitle: t('keepHint'),
          onPress: leaveScreen,
        },
        {
          icon: Trash,
          title: t('discard'),
          isDestructive: true,
          onPress: discardEdits,
        },
      ]}
      onClose={() => setIsSheetOpen(false)}
    />
  );
}
