import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';
import { countCharacters } from '../../domain/text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { AVATAR_SIZE, useStyles } from './styles';

const MAX_HEADING_LENGTH = 30;

// A separate component, because the border needs the palette that Card provides.
function GoerAvatar({ name }) {
  const styles = useStyles();
  return (
    <View style={styles.avatarBorder}>
      <Avatar name={name} size={AVATAR_SIZE} />
    </View>
  );
}

/** @param {{ preview: import('../../api/generated/types').InvitePreview }} props */
export function PreviewCard({ preview: { relation, teamName, goerName } }) {
  const { t } = useTranslation('invitePreview');
  const styles = useStyles();
  const isNameLong = countCharacters(teamName) > MAX_HEADING_LENGTH;
  const message = t(`${relation}.message`, { goerName });
  useAnnouncement(teamName, message);

  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <Scene name="mountains" style={StyleSheet.absoluteFill} />
      </View>
      <View style={styles.cardBody}>
        <GoerAvatar name={goerName} />
        <Text
          preset={isNameLong ? 'title' : 'heading'}
          align="center"
          style={styles.cardText}
        >
          {teamName}
        </Text>
        <Text color="textMuted" align="center" style={styles.cardText}>
          {message}
        </Text>
        {relation === 'none' && (
          <Badge icon={Lock} label={t('privateNotes')} style={styles.badge} />
        )}
      </View>
    </Card>
  );
}
