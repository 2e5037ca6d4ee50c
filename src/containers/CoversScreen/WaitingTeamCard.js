import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { LinkButton } from '../../components/LinkButton';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';
import { selectShouldExplainPermission } from '../../selectors/notifications';

import { CoverIdentity } from './CoverIdentity';
import { LeaveTeamButton } from './LeaveTeamButton';
import { styles } from './styles';

export function WaitingTeamCard({ team, onExplainPermission }) {
  const { t } = useTranslation('covers');
  const shouldExplainPermission = useSelector((state) =>
    selectShouldExplainPermission(state, 'waiting'),
  );

  return (
    <Card>
      <Scene name="mountains" style={styles.picture} />
      <CoverIdentity team={team} title={t('waitingTitle')} />
      <Text color="textMuted" style={styles.message}>
        {t('waitingMessage', { goerName: team.goerName })}
      </Text>
      <Divider />
      <View style={styles.actions}>
        {shouldExplainPermission && (
          <LinkButton
            icon={Bell}
            label={t('notifyMe')}
            onPress={onExplainPermission}
          />
        )}
        <LeaveTeamButton team={team} label={t('withdraw')} color="textMuted" />
      </View>
    </Card>
  );
}
