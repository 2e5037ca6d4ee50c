import { useTranslation } from 'react-i18next';

import { ButtonRow } from '../../components/ButtonRow';
import { OwnStoriesGate } from '../OwnStoriesGate';
import { StoryForm } from '../StoryForm';
import { SubmitButton } from '../StoryForm/SubmitButton';
import { useStoryForm } from '../StoryForm/useStoryForm';

import { StepFields } from './StepFields';

function SubmitButtons({ form }) {
  const { t } = useTranslation('storyEditor');

  if (form.story?.status === 'published') {
    return (
      <SubmitButton
        form={form}
        label={t('storyForm:saveChanges')}
        successTitle={t('storyForm:changesSaved')}
      />
    );
  }
  return (
    <ButtonRow>
      <SubmitButton
        form={form}
        status="draft"
        variant="outlined"
        label={t('saveDraft')}
        successTitle={t('draftSaved')}
      />
      <SubmitButton
        form={form}
        label={t('publish')}
        successTitle={t('published')}
      />
    </ButtonRow>
  );
}

/** Edits the starter story `storyId`, or a new one. */
export function StoryEditorScreen({ storyId, onPreview, onClose }) {
  const { t } = useTranslation('storyEditor');
  const form = useStoryForm('starter', storyId);

  return (
    <OwnStoriesGate storyId={storyId} onBack={onClose}>
      <StoryForm
        form={form}
        title={storyId ? t('editTitle') : t('newTitle')}
        submitButtons={<SubmitButtons form={form} />}
        onPreview={onPreview}
        onClose={onClose}
      >
        <StepFields form={form} />
      </StoryForm>
    </OwnStoriesGate>
  );
}
