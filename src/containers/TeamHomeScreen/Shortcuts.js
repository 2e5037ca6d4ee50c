import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { useStyles } from './styles';

/** Three tiles, which become rows at large text so that their words do not break. */
export function Shortcuts({ onPostUpdate, onOpenStarterSet, onInvite }) {
  const { t } = useTranslation('teamHome');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const shortcuts = [
    { icon: Camera, title: t('postUpdate'), onPress: onPostUpdate },
    { icon: Layers, title: t('starterSet'), onPress: onOpenStarterSet },
    { icon: QrCode, title: t('invite'), onPress: onInvite },
  ];

  if (hasLargeText) {
    return (
      <ListGroup>
        {shortcuts.map((shortcut) => (
          <ListRow key={shortcut.title} {...shortcut} />
        ))}
      </ListGroup>
    );
  }
  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ icon, title, onPress }) => (
        <Card key={title} onPress={onPress} style={styles.shortcut}>
          <IconBadge icon={icon} />
          <Text
            preset="captionStrong"
            align="center"
            style={styles.shortcutTitle}
          >
            {title}
          </Text>
        </Card>
      ))}
    </View>
  );
}
