import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { buildPreviewParams } from '../../actions/storyPreview';
import { ActionSheet } from '../../components/ActionSheet';
import { MIN_STARTER_STORY_COUNT } from '../../domain/limits';
import { findInvalidField } from '../../domain/storyValidation';
import { toastShown } from '../../reducers/toast';
import { selectOwnStarters } from '../../selectors/ownStories';
import { useListedStory } from '../../utils/hooks/useListedStory';

import { StoryConfirmationSheet } from './StoryConfirmationSheet';

/** The options of one of the goer's stories. It is open while `storyId` is set. */
export function OwnStoryMenu({ storyId, kind, onEdit, onPreview, onClose }) {
  const { t } = useTranslation('ownStories');
  const dispatch = useDispatch();
  const starterCount = useSelector(selectOwnStarters).length;
  const { story, draft, title, isPublished, hasUnsavedEdits } = useListedStory(
    storyId,
    kind,
  );
  const [confirmation, setConfirmation] = useState(null);
  const isAtMinimum =
    kind === 'starter' && starterCount <= MIN_STARTER_STORY_COUNT;
  const isReadyToPublish =
    !isPublished && !hasUnsavedEdits && !findInvalidField(draft, 'published');

  const buildConfirmedAction = (operation, icon) => ({
    icon,
    title: t(`confirmations.${operation}.confirmLabel`),
    onPress: () => setConfirmation({ operation, draft, title, isPublished }),
  });

  const minimumText = t('atMinimum', { minCount: MIN_STARTER_STORY_COUNT });
  const refusedDeleteAction = {
    icon: Trash,
    title: t('confirmations.delete.confirmLabel'),
    subtitle: minimumText,
    onPress: () =>
      dispatch(
        toastShown({
          variant: 'info',
          title: minimumText,
          message: t('atMinimumHint'),
        }),
      ),
  };

  const actions = [
    { icon: Pencil, title: t('edit'), onPress: () => onEdit(story?.id) },
    {
      icon: Eye,
      title: t('preview'),
      onPress: () => onPreview(dispatch(buildPreviewParams(draft))),
    },
    isReadyToPublish && buildConfirmedAction('publish', Send),
    isPublished &&
      kind === 'starter' &&
      buildConfirmedAction('unpublish', EyeOff),
    story && isAtMinimum
      ? refusedDeleteAction
      : {
          ...buildConfirmedAction(story ? 'delete' : 'discard', Trash),
          isDestructive: true,
        },
  ];

  return (
    <>
      <ActionSheet
        isOpen={Boolean(story) || hasUnsavedEdits}
        title={title}
        actions={actions.filter(Boolean)}
        onClose={onClose}
      />
      <StoryConfirmationSheet
        confirmation={confirmation}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
