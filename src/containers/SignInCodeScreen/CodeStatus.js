import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useColors } from '../../utils/hooks/useColors';

import { styles } from './styles';

export function CodeStatus({ isVerifying, errorMessage }) {
  const { t } = useTranslation('signInCode');
  const colors = useColors();
  useAnnouncement(isVerifying && t('verifying'));

  if (errorMessage) {
    return <Banner variant="error" message={errorMessage} />;
  }
  if (isVerifying) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text>{t('verifying')}</Text>
      </View>
    );
  }
  return (
    <Text preset="caption" color="textMuted" align="center" style={styles.hint}>
      {t('hint')}
    </Text>
  );
}
