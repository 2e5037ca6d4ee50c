import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { PressableArea } from '../../components/PressableArea';
import { StoryImage } from '../../components/StoryImage';
import { useServices } from '../../utils/hooks/useServices';
import { convertToMegabytes, formatDuration } from '../../utils/mediaFormat';

import { useStyles } from './styles';
import { UncroppedMedia } from './UncroppedMedia';

function describeMedia({ mediaType, fileName, byteCount, durationSeconds }, t) {
  if (!fileName) {
    return t(`mediaTypes.${mediaType}`);
  }
  return t(`fileDetails.${mediaType}`, {
    megabytes: convertToMegabytes(byteCount),
    duration: formatDuration(durationSeconds),
  });
}

/** The draft's photo, first video frame or scene, as the button that changes it. */
export function MediaButton({
  draft,
  label,
  isPreparing,
  isSubmitting,
  onPress,
}) {
  const { t } = useTranslation('storyForm');
  const styles = useStyles();
  const { draftFiles } = useServices();
  const { media, scene } = draft;
  const fileUri = media?.fileName && draftFiles.getFileUri(media.fileName);
  const isVideo = media?.mediaType === 'video';
  const description = media ? describeMedia(media, t) : undefined;
  const badgeLabel = media ? t('change') : label;

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isPreparing}
      accessibilityHint={description}
      // Unlike `isDisabled`, this does not fade the picture.
      disabled={isPreparing || isSubmitting}
      onPress={onPress}
    >
      <StoryImage
        scene={scene}
        mediaKey={fileUri ? null : media?.key}
        style={styles.picture}
      >
        {fileUri && <UncroppedMedia uri={fileUri} isVideo={isVideo} />}
        {!isSubmitting && (
          <Badge
            variant="scrim"
            icon={media ? null : Camera}
            label={isPreparing ? t('preparingMedia') : badgeLabel}
            style={styles.changeBadge}
          />
        )}
        {media && (
          <Badge
            variant="scrim"
            icon={isVideo ? Video : ImageIcon}
            label={description}
          />
        )}
      </StoryImage>
    </PressableArea>
  );
}
