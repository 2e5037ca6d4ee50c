import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { selectNotificationSettings } from '../../selectors/notifications';
import { useServices } from '../../utils/hooks/useServices';

/** Offers Android's exact alarm permission. Timing on iOS is always exact. */
export function ExactTimingCard() {
  const { t } = useTranslation('stretch');
  const { notifications } = useServices();
  const settings = useSelector(selectNotificationSettings);

  if (!settings || settings.isExactTimingEnabled) {
    return null;
  }

  return (
    <Card>
      <ListRow
        icon={Timer}
        title={t('exactTimingTitle')}
        subtitle={t('exactTimingHint')}
        onPress={() => notifications.openExactTimingSettings()}
      />
    </Card>
  );
}
