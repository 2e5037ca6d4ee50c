import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { selectProfile } from '../../selectors/session';
import { addEmailBreakPoint } from '../../utils/addEmailBreakPoint';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { styles } from './styles';

const AVATAR_SIZE = 56;

export function ProfileCard({ onPress }) {
  const { t } = useTranslation('settings');
  const hasLargeText = useHasLargeText();
  const { avatarKey, displayName, email } = useSelector(selectProfile) ?? {};

  return (
    <Card
      isPadded
      aria-label={t('editProfile')}
      accessibilityHint={[displayName, email].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={!hasLargeText && styles.profileRow}
    >
      <Avatar name={displayName} mediaKey={avatarKey} size={AVATAR_SIZE} />
      <View style={!hasLargeText && styles.profileTexts}>
        <Text preset="subtitle">{displayName ?? t('addName')}</Text>
        {email && (
          <Text preset="caption" color="textMuted">
            {addEmailBreakPoint(email)}
          </Text>
        )}
      </View>
      <Text preset="bodyStrong" color="link">
        {t('edit')}
      </Text>
    </Card>
  );
}
