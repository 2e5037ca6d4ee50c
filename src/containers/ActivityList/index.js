import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useSelector } from 'react-redux';

import { fetchNextPageIfIdle, getRefetchError } from '../../api/pagedEndpoints';
import { ActivityRow } from '../../components/ActivityRow';
import { GroupedListItem } from '../../components/GroupedListItem';
import { listContentStyle } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { groupActivityByDate } from '../../domain/activity';
import { selectTimeZone } from '../../selectors/device';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { NextPageFooter } from '../NextPageFooter';
import { NoteMenu } from '../NoteMenu';
import { StaleActivityBanner } from '../StaleActivityBanner';

import { FirstPageState } from './FirstPageState';
import { styles } from './styles';

/** The prayers of a `useActivity` query, grouped by day. `emptyState` shows when it has none. */
export function ActivityList({ query, header, emptyState, onOpenSender }) {
  const { t } = useTranslation('activity');
  const timeZone = useSelector(selectTimeZone);
  const refreshControl = useRefreshControl();
  const { formatInstantTime, formatRelativeDate } = useDateFormat();
  const [menuItem, setMenuItem] = useState(null);
  const { items } = query;
  const sections = useMemo(
    () => groupActivityByDate(items ?? [], timeZone),
    [items, timeZone],
  );

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y <= 0) {
      query.dropLaterPages();
    }
  }

  return (
    <>
      <SectionList
        testID="activity-list"
        sections={sections}
        keyExtractor={(item) => item.id}
        renderSectionHeader={({ section }) => (
          <SectionHeading title={formatRelativeDate(section.key)} isInList />
        )}
        renderItem={({ item, index, section }) => (
          <GroupedListItem
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <ActivityRow
              item={item}
              timeLabel={formatInstantTime(item.prayedAt)}
              onOpenSender={onOpenSender}
              onOpenNoteMenu={setMenuItem}
            />
          </GroupedListItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {items && <StaleActivityBanner error={getRefetchError(query)} />}
          </View>
        }
        ListEmptyComponent={
          items ? emptyState : <FirstPageState query={query} />
        }
        ListFooterComponent={
          <NextPageFooter
            query={query}
            label={t('nextPage')}
            errorTitle={t('nextPageError')}
          />
        }
        onEndReached={() => fetchNextPageIfIdle(query)}
        onScroll={handleScroll}
        refreshControl={refreshControl}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContentStyle}
      />
      <NoteMenu
        item={menuItem}
        onOpenSender={onOpenSender}
        onClose={() => setMenuItem(null)}
      />
    </>
  );
}
