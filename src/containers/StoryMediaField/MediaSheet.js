import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { MAX_VIDEO_DURATION_SECONDS } from '../../domain/limits';

export function MediaSheet({ form, title, onRecordVideo, children }) {
  const { t } = useTranslation('storyForm');
  const { id, kind, media } = form.draft;
  const videoLimit = t('videoLimit', {
    maxSeconds: MAX_VIDEO_DURATION_SECONDS,
  });

  const buildPickerAction = (methodName, icon) => ({
    icon,
    title: t(methodName),
    onPress: () => form.picker.pickMedia(methodName),
  });

  const actions = [
    buildPickerAction('pickPhoto', ImageIcon),
    buildPickerAction('takePhoto', Camera),
  ];
  if (kind === 'update') {
    actions.push(
      { ...buildPickerAction('pickVideo', Film), subtitle: videoLimit },
      {
        icon: Video,
        title: t('recordVideo'),
        onPress: () => onRecordVideo(id),
      },
    );
  }
  if (media) {
    actions.push({
      icon: Trash,
      title: t(`removeMedia.${media.mediaType}`),
      subtitle: t('removeMediaHint'),
      isDestructive: true,
      onPress: () => form.editDraft({ media: null }),
    });
  }

  return (
    <ActionSheet
      isOpen={form.isMediaSheetOpen}
      title={title}
      actions={actions}
      onClose={() => form.setIsMediaSheetOpen(false)}
    >
      {children}
    </ActionSheet>
  );
}
