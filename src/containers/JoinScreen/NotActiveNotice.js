import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { findLookalikeCharacters } from '../../domain/inviteCodeEntry';

export function NotActiveNotice({ code, onRetry }) {
  const { t } = useTranslation('join');
  const message = t('errors:invite_code_not_active');
  const lookalikes = findLookalikeCharacters(code);

  if (lookalikes.length === 0) {
    // A used-up code becomes active again when the goer raises its limit.
    return (
      <Banner
        variant="error"
        message={message}
        actionLabel={t('checkAgain')}
        onAction={onRetry}
      />
    );
  }
  return (
    <>
      <Banner variant="error" message={message} />
      <Banner
        icon={Search}
        message={t('lookalikes', {
          count: lookalikes.length,
          characters: lookalikes.join(', '),
        })}
      />
    </>
  );
}
