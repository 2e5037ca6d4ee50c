import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';

import { LeaveTeamButton } from './LeaveTeamButton';
import { styles } from './styles';

export function ClosedTeamCard({ team }) {
  const { t } = useTranslation('covers');

  return (
    <Card>
      <ListRow
        icon={Sunset}
        title={t('closedTitle')}
        subtitle={t('closedMessage')}
      />
      <Divider />
      <View style={styles.actions}>
        <LeaveTeamButton team={team} label={t('dismissClosed')} />
      </View>
    </Card>
  );
}
