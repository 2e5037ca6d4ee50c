import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { Avatar } from '../Avatar';
import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { NoteBubble } from './NoteBubble';
import { useStyles } from './styles';

/**
 * One prayer. Without `onOpenSender`, as in a sender's history, the row omits the sender. A deleted
 * account has no history, so its row is not pressable.
 * @param {{ item: import('../../api/generated/types').ActivityItem }} props
 */
export function ActivityRow({ item, timeLabel, onOpenSender, onOpenNoteMenu }) {
  const { t } = useTranslation('activity');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const senderName = item.senderName ?? t('deletedAccount');
  const storyTitle = item.storyTitle ?? t('removedStory');
  const isSenderShown = Boolean(onOpenSender);
  const hasAvatar = isSenderShown && !hasLargeText;
  const isPressable = isSenderShown && Boolean(item.membershipId);
  const label = [isSenderShown && senderName, storyTitle, timeLabel]
    .filter(Boolean)
    .join(', ');
  const Container = isPressable ? PressableArea : View;

  return (
    <View>
      <Container
        accessible
        aria-label={label}
        onPress={
          isPressable ? () => onOpenSender(item.membershipId) : undefined
        }
        style={styles.summary}
      >
        {hasAvatar && (
          <Avatar
            name={item.senderName}
            mediaKey={item.senderAvatarKey}
            isMemoryOnly
            style={styles.avatar}
          />
        )}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text preset="bodyStrong" style={styles.title}>
              {isSenderShown ? senderName : storyTitle}
            </Text>
            <Text preset="caption" color="textMuted">
              {timeLabel}
            </Text>
          </View>
          {isSenderShown && (
            <Text preset="caption" color="textMuted">
              {storyTitle}
            </Text>
          )}
        </View>
      </Container>
      {Boolean(item.note) && (
        <NoteBubble
          item={item}
          isIndented={hasAvatar}
          onOpenMenu={onOpenNoteMenu}
        />
      )}
    </View>
  );
}
