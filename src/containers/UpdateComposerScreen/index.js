import { useTranslation } from 'react-i18next';

import { getStepFieldName } from '../../domain/storyValidation';
import { OwnStoriesGate } from '../OwnStoriesGate';
import { StoryForm } from '../StoryForm';
import { StoryTextField } from '../StoryForm/StoryTextField';
import { useStoryForm } from '../StoryForm/useStoryForm';

import { PostButtons } from './PostButtons';

/** Composes a new update, or corrects the posted update `storyId`. */
export function UpdateComposerScreen({
  storyId,
  onRecordVideo,
  onPreview,
  onClose,
}) {
  const { t } = useTranslation('updateComposer');
  const form = useStoryForm('update', storyId);

  return (
    <OwnStoriesGate storyId={storyId} onBack={onClose}>
      <StoryForm
        form={form}
        title={storyId ? t('editTitle') : t('newTitle')}
        submitButtons={
          <PostButtons form={form} isCorrection={Boolean(storyId)} />
        }
        onRecordVideo={onRecordVideo}
        onPreview={onPreview}
        onClose={onClose}
      >
        <StoryTextField
          form={form}
          name={getStepFieldName(0)}
          label={t('caption')}
          missingMessage={t('captionMissing')}
          multiline
          onChangeText={(caption) => form.editDraft({ steps: [caption] })}
        />
      </StoryForm>
    </OwnStoriesGate>
  );
}
