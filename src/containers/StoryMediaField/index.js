import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../components/Banner';
import {
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_DURATION_SECONDS,
} from '../../domain/limits';
import { findMediaViolation } from '../../domain/storyValidation';
import { useServices } from '../../utils/hooks/useServices';
import { convertToMegabytes } from '../../utils/mediaFormat';

import { MediaButton } from './MediaButton';
import { MediaSheet } from './MediaSheet';
import { SafetyNote } from './SafetyNote';
import { ScenePicker } from './ScenePicker';
import { useStyles } from './styles';

const VIDEO_LIMITS = {
  maxSeconds: MAX_VIDEO_DURATION_SECONDS,
  maxMegabytes: convertToMegabytes(MAX_UPLOAD_BYTES),
};

/** Chooses the photo, video or scene of `form`, which comes from `useStoryForm`. */
export function StoryMediaField({ form, onRecordVideo }) {
  const { t } = useTranslation('storyForm');
  const styles = useStyles();
  const { links } = useServices();
  const { draft, picker, submission } = form;
  const violation = findMediaViolation(draft.media);
  const violationTitle = violation && t(`violations.${violation}.title`);
  const label = draft.media
    ? t(`changeMedia.${draft.media.mediaType}`)
    : t(`addMedia.${draft.kind}`);

  function openMediaSheet() {
    Keyboard.dismiss();
    form.setIsMediaSheetOpen(true);
  }

  return (
    <View style={styles.field}>
      <MediaButton
        draft={draft}
        label={label}
        isPreparing={picker.isBusy}
        isSubmitting={submission.isBusy}
        onPress={openMediaSheet}
      />
      {!draft.media && (
        <ScenePicker
          selectedScene={draft.scene}
          isDisabled={submission.isBusy}
          onSelect={(scene) => form.editDraft({ scene })}
        />
      )}
      {draft.media && !violation && <SafetyNote />}
      {violation && (
        <Banner
          variant="error"
          title={violationTitle}
          message={t(`violations.${violation}.hint`, VIDEO_LIMITS)}
        />
      )}
      {picker.failure && (
        <Banner
          variant="error"
          message={t(`pickFailures.${picker.failure}`)}
          actionLabel={picker.failure !== 'failed' && t('openSettings')}
          onAction={links.openAppSettings}
        />
      )}
      <MediaSheet
        form={form}
        title={violationTitle ?? label}
        onRecordVideo={onRecordVideo}
      >
        {violation ? (
          <Banner
            variant="error"
            message={t(`violations.${violation}.message`, VIDEO_LIMITS)}
          />
        ) : (
          <SafetyNote />
        )}
      </MediaSheet>
    </View>
  );
}
