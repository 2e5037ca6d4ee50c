import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getRefetchError } from '../../api/pagedEndpoints';
import { Chip } from '../../components/Chip';
import { PageHeading } from '../../components/PageHeading';
import { SearchField } from '../../components/SearchField';
import { useTeamSummary } from '../../utils/hooks/useTeamSummary';
import { ConnectionBanner } from '../ConnectionBanner';

import { styles } from './styles';

export function MemberListHeader({
  teamId,
  query,
  status,
  isSearchable,
  searchText,
  onChangeStatus,
  onChangeSearchText,
}) {
  const { t } = useTranslation('members');
  const { data: summary } = useTeamSummary(teamId);
  const filters = [
    { value: 'active', memberCount: summary?.senderCount },
    { value: 'pending', memberCount: summary?.pendingCount },
    { value: 'removed' },
  ];

  return (
    <View style={styles.header}>
      <PageHeading title={t('title')} subtitle={t(`${status}.subtitle`)} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filterLabel')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filterContent}
        style={styles.filters}
      >
        {filters.map(({ value, memberCount }) => {
          const label = t(`${value}.filter`);
          return (
            <Chip
              key={value}
              label={
                memberCount
                  ? t('filterWithCount', { label, memberCount })
                  : label
              }
              isSelected={value === status}
              onPress={() => onChangeStatus(value)}
            />
          );
        })}
      </ScrollView>
      {isSearchable && (
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      )}
      {query.currentData && (
        <ConnectionBanner
          offlineTitle={t('staleTitle')}
          offlineMessage={t('offlineMessage')}
          error={getRefetchError(query)}
          errorTitle={t('staleTitle')}
        />
      )}
    </View>
  );
}
