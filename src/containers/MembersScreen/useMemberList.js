import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useMemberPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { MAX_DISPLAY_NAME_LENGTH, MAX_INVITE_USES } from '../../domain/limits';

const SEARCH_DEBOUNCE_MS = 300;

/** The server matches each word, so a space in place of an apostrophe finds O'Neil and O’Neil. */
function normalizeSearch(text) {
  const words = text.replace(/[\s'’,]+/g, ' ').trim();
  return [...words].slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
}

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, value]);
  return debouncedValue;
}

/**
 * Returns the query and its `members`. The waiting list loads whole, so that "all" covers it, and
 * runs oldest first, so that a new request never moves the row that the goer is about to approve.
 */
export function useMemberList({ teamId, status, searchText }) {
  const search = useDebouncedValue(
    normalizeSearch(searchText),
    SEARCH_DEBOUNCE_MS,
  );
  const isWaitingList = status === 'pending';
  const limit = isWaitingList ? MAX_INVITE_USES : undefined;
  const query = useMemberPagesInfiniteQuery(
    teamId ? { teamId, status, search, limit } : skipToken,
  );
  const members = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  return {
    query,
    members: isWaitingList ? members.reverse() : members,
    isFiltered: search !== '',
  };
}
