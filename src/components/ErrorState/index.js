import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { EmptyState } from '../EmptyState';

export function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();
  const title = t('loadErrorTitle');
  useAnnouncement(title, message);

  return (
    <EmptyState
      illustration="offline"
      title={title}
      message={message}
      actionLabel={t('retry')}
      onAction={onRetry}
    />
  );
}
