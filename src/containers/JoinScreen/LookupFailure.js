import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { FlowMessage } from '../../components/FlowMessage';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { useStyles } from './styles';

/** @param {{ status: 'offline' | 'rateLimited' | 'failed' }} props */
export function LookupFailure({ status, error }) {
  const { t } = useTranslation('join');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const illustration = status === 'rateLimited' ? 'reminder' : 'offline';
  const title = t(`failureTitles.${status}`);
  const message =
    status === 'offline' ? t('offlineMessage') : getErrorMessage(error);
  useAnnouncement(title, message);

  return (
    <View style={styles.centeredMessage}>
      <FlowMessage
        illustration={!hasLargeText && illustration}
        title={title}
        titlePreset="title"
        message={message}
      />
    </View>
  );
}
