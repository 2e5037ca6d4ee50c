import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { SubmitButton } from '../StoryForm/SubmitButton';

export function PostButtons({ form, isCorrection }) {
  const { t } = useTranslation('updateComposer');
  const { media } = form.draft;
  const submitProps = {
    form,
    successTitle: isCorrection ? t('storyForm:changesSaved') : t('posted'),
  };

  if (media?.isUploadUnfinished && !form.submission.isBusy) {
    return (
      <>
        <SubmitButton
          {...submitProps}
          icon={RotateCw}
          label={t('common:retry')}
        />
        <SubmitButton
          {...submitProps}
          variant="outlined"
          label={t(`postWithout.${media.mediaType}`)}
          overrides={{ media: null }}
        />
      </>
    );
  }
  if (isCorrection) {
    return (
      <>
        <Text preset="caption" color="textMuted" align="center">
          {t('correctionHint')}
        </Text>
        <SubmitButton {...submitProps} label={t('storyForm:saveChanges')} />
      </>
    );
  }
  return <SubmitButton {...submitProps} icon={Send} label={t('post')} />;
}
