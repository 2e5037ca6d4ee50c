import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { buildPreviewParams } from '../../actions/storyPreview';
import { LinkButton } from '../../components/LinkButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { getStepFieldName } from '../../domain/storyValidation';
import { StoryMediaField } from '../StoryMediaField';

import { LeaveGuard } from './LeaveGuard';
import { StoryTextField } from './StoryTextField';
import { SubmissionBanner } from './SubmissionBanner';
import { UploadProgress } from './UploadProgress';

/** The screen of both editors. `form` comes from `useStoryForm`, and `children` are its step fields. */
export function StoryForm({
  form,
  title,
  submitButtons,
  onRecordVideo,
  onPreview,
  onClose,
  children,
}) {
  const { t } = useTranslation('storyForm');
  const dispatch = useDispatch();
  const { draft, submission } = form;
  const isUploading = submission.phase === 'uploading' && Boolean(draft.media);

  const previewButton = (
    <LinkButton
      label={t('preview')}
      isDisabled={submission.isBusy}
      onPress={() => onPreview(dispatch(buildPreviewParams(draft)))}
    />
  );
  const footer = isUploading ? (
    <UploadProgress media={draft.media} submission={submission} />
  ) : (
    <>
      <SubmissionBanner form={form} />
      {submitButtons}
    </>
  );

  return (
    <Screen
      header={
        <NavigationHeader
          title={title}
          onClose={onClose}
          action={previewButton}
        />
      }
      footer={footer}
      isFooterAlwaysPinned={isUploading}
    >
      <StoryMediaField form={form} onRecordVideo={onRecordVideo} />
      <StoryTextField
        form={form}
        name="title"
        label={t('labels.title')}
        missingMessage={t('missing.title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField(getStepFieldName(0))}
        onChangeText={(text) => form.editDraft({ title: text })}
      />
      {children}
      <StoryTextField
        form={form}
        name="prayerPrompt"
        label={t('labels.prayerPrompt')}
        missingMessage={t('missing.prayerPrompt')}
        multiline
        onChangeText={(text) => form.editDraft({ prayerPrompt: text })}
      />
      <LeaveGuard form={form} onClose={onClose} />
    </Screen>
  );
}
