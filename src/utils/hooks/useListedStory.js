import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectStory } from '../../selectors/stories';
import {
  selectHasUnsavedEdits,
  selectListedDraft,
} from '../../selectors/storyDrafts';

/** `story` is undefined for a draft that is only on this phone. `title` is never blank. */
export function useListedStory(storyId, kind) {
  const { t } = useTranslation('ownStories');
  const story = useSelector((state) => selectStory(state, storyId));
  const draft = useSelector((state) => selectListedDraft(state, storyId, kind));
  const hasUnsavedEdits = useSelector((state) =>
    selectHasUnsavedEdits(state, storyId),
  );
  const fallbackTitle = story?.template
    ? t(`storyGuides:${story.template}.title`)
    : t(`untitled.${kind}`);

  return {
    story,
    draft,
    hasUnsavedEdits,
    isPublished: story?.status === 'published',
    title: draft.title.trim() || fallbackTitle,
  };
}
