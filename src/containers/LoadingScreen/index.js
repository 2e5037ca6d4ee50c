import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';

/** Stands before the first screen while the data that selects it is missing. */
export function LoadingScreen({ errorMessage, onRetry, footer }) {
  const { t } = useTranslation();
  return (
    <Screen footer={footer}>
      <PageHeading title={t('appName')} />
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={onRetry} />
      ) : (
        <SkeletonList variant="card" count={2} />
      )}
    </Screen>
  );
}
