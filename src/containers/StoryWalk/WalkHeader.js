import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';

import { StepProgress } from './StepProgress';
import { useStyles } from './styles';

// At a higher scale, long names would push the story off the screen.
const MAX_NAME_FONT_SCALE = 1.3;

export function WalkHeader({ team, progress, action, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <StepProgress {...progress} />
      <View style={styles.identityRow}>
        <Avatar name={team.goerName} mediaKey={team.goerAvatarKey} />
        <View accessible style={styles.names}>
          <Text preset="bodyStrong" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {team.goerName}
          </Text>
          <Text preset="caption" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
            {team.name}
          </Text>
        </View>
        {action}
        <IconButton icon={X} label={t('close')} onPress={onClose} />
      </View>
    </View>
  );
}
