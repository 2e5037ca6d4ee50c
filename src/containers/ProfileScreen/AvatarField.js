import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { DecorativeImage } from '../../components/DecorativeImage';
import { LinkButton } from '../../components/LinkButton';
import { useServices } from '../../utils/hooks/useServices';

import { styles } from './styles';

const AVATAR_SIZE = 104;

export function AvatarField({ form }) {
  const { t } = useTranslation('profile');
  const { links, mediaPicker } = useServices();
  const [pickStatus, setPickStatus] = useState(null);
  const { avatarKey, isSaving, name, photo, setPhoto } = form;
  const hasPhoto = Boolean(photo ?? avatarKey);

  async function pickPhoto() {
    const { status, media } = await mediaPicker.pickAvatar();
    setPickStatus(status);
    if (status === 'picked') {
      setPhoto(media);
    }
  }

  return (
    <View style={styles.avatarField}>
      <View style={styles.avatar}>
        <Avatar name={name} mediaKey={avatarKey} size={AVATAR_SIZE} />
        {photo && <DecorativeImage source={photo.uri} style={styles.preview} />}
      </View>
      <View style={styles.photoActions}>
        <LinkButton
          icon={ImageIcon}
          label={hasPhoto ? t('changePhoto') : t('addPhoto')}
          isDisabled={isSaving}
          onPress={pickPhoto}
        />
        {hasPhoto && (
          <LinkButton
            icon={Trash}
            color="error"
            label={t('removePhoto')}
            isDisabled={isSaving}
            onPress={() => setPhoto(null)}
          />
        )}
      </View>
      {pickStatus === 'denied' && (
        <Banner
          variant="warning"
          message={t('photosDenied')}
          actionLabel={t('openSettings')}
          onAction={links.openAppSettings}
        />
      )}
      {pickStatus === 'failed' && (
        <Banner variant="error" message={t('pickFailed')} />
      )}
    </View>
  );
}
