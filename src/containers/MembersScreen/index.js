import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { fetchNextPageIfIdle } from '../../api/pagedEndpoints';
import { Button } from '../../components/Button';
import { GroupedListItem } from '../../components/GroupedListItem';
import { LinkButton } from '../../components/LinkButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { listContentStyle, Screen } from '../../components/Screen';
import { selectGoerTeamId } from '../../selectors/ownStories';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { NextPageFooter } from '../NextPageFooter';

import { EmptyMemberList } from './EmptyMemberList';
import { MemberChangeSheets } from './MemberChangeSheets';
import { MemberListHeader } from './MemberListHeader';
import { MemberRow } from './MemberRow';
import { useMemberList } from './useMemberList';

export function MembersScreen({
  initialStatus = 'active',
  onOpenMember,
  onInvite,
  onBack,
}) {
  const { t } = useTranslation('members');
  const teamId = useSelector(selectGoerTeamId);
  const refreshControl = useRefreshControl();
  const [status, setStatus] = useState(initialStatus);
  const [searchText, setSearchText] = useState('');
  // `{ type, members }`: a copy of the list at the press, which later requests cannot extend.
  const [change, setChange] = useState(null);
  const { query, members, isFiltered } = useMemberList({
    teamId,
    status,
    searchText,
  });
  const hasBulkActions = status === 'pending' && members.length > 1;

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader
          onBack={onBack}
          action={
            hasBulkActions && (
              <LinkButton
                label={t('declineAll')}
                onPress={() => setChange({ type: 'decline', members })}
              />
            )
          }
        />
      }
      footer={
        hasBulkActions && (
          <Button
            label={t('approveAll')}
            onPress={() => setChange({ type: 'approve', members })}
          />
        )
      }
    >
      <FlatList
        data={members}
        keyExtractor={(member) => member.membershipId}
        renderItem={({ item: member, index }) => (
          <GroupedListItem
            isFirst={index === 0}
            isLast={index === members.length - 1}
          >
            <MemberRow
              teamId={teamId}
              member={member}
              onOpen={() => onOpenMember(member.membershipId)}
              onChange={(type) => setChange({ type, members: [member] })}
            />
          </GroupedListItem>
        )}
        ListHeaderComponent={
          <MemberListHeader
            teamId={teamId}
            query={query}
            status={status}
            isSearchable={members.length > 0 || isFiltered || searchText !== ''}
            searchText={searchText}
            onChangeStatus={setStatus}
            onChangeSearchText={setSearchText}
          />
        }
        ListEmptyComponent={
          <EmptyMemberList
            query={query}
            status={status}
            isFiltered={isFiltered}
            onClearSearch={() => setSearchText('')}
            onInvite={onInvite}
          />
        }
        ListFooterComponent={
          <NextPageFooter query={query} label={t('showMore')} />
        }
        onEndReached={() => fetchNextPageIfIdle(query)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={listContentStyle}
      />
      <MemberChangeSheets
        teamId={teamId}
        change={change}
        onClose={() => setChange(null)}
      />
    </Screen>
  );
}
