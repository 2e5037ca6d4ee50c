import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

import { styles } from './styles';

/** The button serves a list whose end was reached during a refetch, when no page can be added. */
export function NextPageFooter({ query, label, errorTitle }) {
  const { t } = useTranslation();

  if (!query.currentData || !query.hasNextPage) {
    return null;
  }

  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <Banner
          variant="error"
          title={errorTitle}
          message={getErrorMessage(query.error)}
          actionLabel={t('retry')}
          onAction={query.fetchNextPage}
        />
      ) : (
        <Button
          variant="text"
          label={label}
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}
