import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { toastShown } from '../../reducers/toast';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { convertToMegabytes } from '../../utils/mediaFormat';

import { styles } from './styles';

export function UploadProgress({
  media,
  submission: { progress, stopUpload },
}) {
  const { t } = useTranslation('storyForm');
  const dispatch = useDispatch();
  const label = t(`uploading.${media.mediaType}`);
  // The uploader also counts the multipart envelope.
  const sentByteCount = Math.min(progress?.sentByteCount ?? 0, media.byteCount);
  useAnnouncement(label);

  function handleStop() {
    stopUpload();
    dispatch(
      toastShown({
        variant: 'info',
        title: t('uploadStopped'),
        message: t('draftKept'),
      }),
    );
  }

  return (
    <Card isPadded style={styles.progressCard}>
      <View style={styles.progressTexts}>
        <Text preset="bodyStrong">{label}</Text>
        <Text preset="caption" color="textMuted" style={styles.byteCounter}>
          {t('uploadedSize', {
            sent: convertToMegabytes(sentByteCount).toFixed(1),
            total: convertToMegabytes(media.byteCount).toFixed(1),
          })}
        </Text>
      </View>
      <ProgressBar label={label} progress={sentByteCount / media.byteCount} />
      <Button variant="text" label={t('stopUpload')} onPress={handleStop} />
    </Card>
  );
}
