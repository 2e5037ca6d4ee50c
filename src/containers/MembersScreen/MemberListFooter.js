import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';

import { styles } from './styles';

/** The button serves a list whose end was reached during a refetch, or whose next page failed. */
export function MemberListFooter({ query }) {
  const { t } = useTranslation('members');

  if (!query.currentData || !query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError && (
        <Banner variant="error" message={getErrorMessage(query.error)} />
      )}
      <Button
        label={t('showMore')}
        variant="text"
        isBusy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}
