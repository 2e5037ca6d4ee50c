import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

import { PathCard } from './PathCard';
import { styles } from './styles';

export function ChoosePathScreen({ onJoin, onCreateTeam, onOpenAccount }) {
  const { t } = useTranslation('choosePath');

  return (
    <Screen tone="flow">
      <View style={styles.titles}>
        <Text role="heading" preset="display">
          {t('title')}
        </Text>
        <Text preset="title" color="textMuted">
          {t('question')}
        </Text>
      </View>
      <PathCard
        scene="coast"
        title={t('senderTitle')}
        message={t('senderMessage')}
        onPress={onJoin}
      />
      <PathCard
        scene="savanna"
        title={t('goerTitle')}
        message={t('goerMessage')}
        onPress={onCreateTeam}
      />
      <Button
        variant="text"
        label={t('common:account')}
        onPress={onOpenAccount}
      />
    </Screen>
  );
}
