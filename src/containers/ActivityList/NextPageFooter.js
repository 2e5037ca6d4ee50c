import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

import { styles } from './styles';

/** The button serves a list whose end was reached during a refetch, when no page can be added. */
export function NextPageFooter({ query }) {
  const { t } = useTranslation('activity');

  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <Banner
          variant="error"
          title={t('nextPageError')}
          message={getErrorMessage(query.error)}
          actionLabel={t('common:retry')}
          onAction={query.fetchNextPage}
        />
      ) : (
        <Button
          variant="text"
          label={t('nextPage')}
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}
