import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { PageHeading } from '../../components/PageHeading';
import { TextField } from '../../components/TextField';
import { selectIsOnline } from '../../selectors/device';
import { useTeamSummary } from '../../utils/hooks/useTeamSummary';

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
  const isOnline = useSelector(selectIsOnline);
  const { data: summary } = useTeamSummary(teamId);
  const hasRefreshFailed = query.isError && !query.isFetchNextPageError;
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
        <TextField
          label={t('search')}
          placeholder={t('search')}
          isLabelHidden
          icon={Search}
          value={searchText}
          onChangeText={onChangeSearchText}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      )}
      {query.currentData && (hasRefreshFailed || !isOnline) && (
        <Banner
          variant="warning"
          title={t('staleTitle')}
          message={
            isOnline ? getErrorMessage(query.error) : t('offlineMessage')
          }
          actionLabel={isOnline && t('common:retry')}
          onAction={query.refetch}
        />
      )}
    </View>
  );
}
