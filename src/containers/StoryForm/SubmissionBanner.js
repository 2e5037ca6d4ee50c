import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';

/** Says why the draft was not sent. It hides while typing, to leave room for the field. */
export function SubmissionBanner({ form: { draft, submission } }) {
  const { t } = useTranslation('storyForm');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { phase, error, isBusy } = submission;

  if (isKeyboardVisible || isBusy) {
    return null;
  }
  if (phase === 'offline') {
    return (
      <Banner
        variant="error"
        icon={CloudOff}
        title={t(`offline.${draft.kind}`)}
        message={t('draftKept')}
      />
    );
  }
  if (draft.media?.isUploadUnfinished) {
    return (
      <Banner
        variant="error"
        title={t(`uploadFailed.${draft.media.mediaType}`)}
        message={
          getErrorCode(error) ? getErrorMessage(error) : t('uploadInterrupted')
        }
      />
    );
  }
  return error && <Banner variant="error" message={getErrorMessage(error)} />;
}
