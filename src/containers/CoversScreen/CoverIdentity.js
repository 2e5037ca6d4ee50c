import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { styles } from './styles';

/** The goer's photo beside `title`, the team's and goer's names, and `children`. */
export function CoverIdentity({ team, title, children }) {
  const { t } = useTranslation('covers');
  const hasLargeText = useHasLargeText();
  const { name, goerName, goerAvatarKey } = team;

  return (
    <View style={[styles.identity, hasLargeText && styles.stackedIdentity]}>
      <Avatar name={goerName} mediaKey={goerAvatarKey} />
      <View style={styles.identityTexts}>
        <Text preset="subtitle">{title}</Text>
        <Text preset="caption" color="textMuted">
          {t('byline', { name, goerName })}
        </Text>
        {children}
      </View>
    </View>
  );
}
