import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { useStyles } from './styles';

export function MediaError({ mediaType, onRetry }) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();
  const message = t(`mediaFailed.${mediaType}`);
  useAnnouncement(message);

  return (
    <View style={styles.mediaOverlay}>
      <View style={styles.mediaError}>
        <Text role="alert" align="center">
          {message}
        </Text>
        <LinkButton
          icon={RotateCw}
          label={t('common:retry')}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}
