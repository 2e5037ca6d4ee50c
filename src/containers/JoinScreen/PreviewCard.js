import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { InviteCard } from './InviteCard';
import { AVATAR_SIZE, useStyles } from './styles';

/** @param {{ preview: import('../../api/generated/types').InvitePreview }} props */
export function PreviewCard({ preview: { relation, teamName, goerName } }) {
  const { t } = useTranslation('invitePreview');
  const styles = useStyles();
  const message = t(`${relation}.message`, { goerName });
  useAnnouncement(teamName, message);

  return (
    <InviteCard
      artwork={<Scene name="mountains" style={StyleSheet.absoluteFill} />}
      avatar={<Avatar name={goerName} size={AVATAR_SIZE} />}
    >
      <Text preset="heading" align="center" style={styles.cardText}>
        {teamName}
      </Text>
      <Text color="textMuted" align="center" style={styles.cardText}>
        {message}
      </Text>
      {relation === 'none' && (
        <Badge icon={Lock} label={t('privateNotes')} style={styles.badge} />
      )}
    </InviteCard>
  );
}
