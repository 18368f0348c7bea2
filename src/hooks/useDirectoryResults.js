import { useMemo } from 'react';

import { createDirectorySearch } from '../utils/directorySearch';
import { useCurrentUser } from './useAccount';
import { useBlockedUserIds } from './useChat';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 150;

function hasCategory(person, categoryId) {
  return (
    person.offerCategoryIds.includes(categoryId) ||
    person.seekCategoryIds.includes(categoryId)
  );
}

/** Returns the `people` who pass the filters, without the user and those the user has blocked. */
export function useDirectoryResults(people, { searchText, role, categoryId }) {
  const { id: userId } = useCurrentUser();
  const blockedIds = useBlockedUserIds();
  const settledText = useDebouncedValue(searchText, SEARCH_DELAY_MS);
  const searchPeople = useMemo(() => createDirectorySearch(people), [people]);
  const foundPeople = useMemo(
    () => searchPeople(settledText),
    [searchPeople, settledText],
  );
  return useMemo(
    () =>
      foundPeople.filter(
        person =>
          person.id !== userId &&
          !blockedIds.has(person.id) &&
          (!role || person.role === role) &&
          (!categoryId || hasCategory(person, categoryId)),
      ),
    [foundPeople, userId, blockedIds, role, categoryId],
  );
}
