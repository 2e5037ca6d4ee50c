import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';

import { styles } from './styles';

function Shortcut({ icon, label, onPress }) {
  return (
    <Card aria-label={label} onPress={() => onPress()} style={styles.shortcut}>
      <IconBadge icon={icon} />
      <Text preset="captionStrong" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function Shortcuts({ onPostUpdate, onOpenStarterSet, onInvite }) {
  const { t } = useTranslation('teamHome');

  return (
    <View style={styles.shortcuts}>
      <Shortcut icon={Camera} label={t('postUpdate')} onPress={onPostUpdate} />
      <Shortcut
        icon={Layers}
        label={t('starterSet')}
        onPress={onOpenStarterSet}
      />
      <Shortcut icon={QrCode} label={t('invite')} onPress={onInvite} />
    </View>
  );
}
