import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';

/** Shows nothing on a planned day without a prayer, so that no day reads as owed. */
export function TodayBadge({ hasPrayedToday, isTodayPlanned }) {
  const { t } = useTranslation('stretchProgress');

  if (hasPrayedToday) {
    const label = isTodayPlanned ? t('prayedToday') : t('prayedOnUnplannedDay');
    return <Badge icon={Check} label={label} variant="scrim" />;
  }
  if (!isTodayPlanned) {
    return <Badge icon={Leaf} label={t('unplannedDay')} variant="scrim" />;
  }
  return null;
}
