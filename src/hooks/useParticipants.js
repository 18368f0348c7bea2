import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import * as participantsApi from '../services/participantsApi';
import { INLINE_ERRORS } from '../services/queryClient';
import { useClientId } from './useClientId';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 250;

const getParticipantKey = userId => ['organizer', 'participant', userId];
const flattenPages = ({ pages }) => pages.flatMap(page => page.items);

/** Returns the paged query for a search. `data` lists the participants loaded so far. */
export function useParticipantSearch(searchText, role = null) {
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useInfiniteQuery({
    queryKey: ['organizer', 'participants', search, role],
    queryFn: ({ pageParam: cursor }) =>
      participantsApi.searchParticipants({ search, role, cursor }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Several desks and the imports change the list.
    gcTime: 0,
  });
  // A paused search must not present the previous search's rows as its result.
  return query.isPlaceholderData && query.isPaused
    ? { ...query, data: undefined }
    : query;
}

export function useParticipant(userId) {
  return useQuery({
    queryKey: getParticipantKey(userId),
    queryFn: () => participantsApi.fetchParticipant(userId),
    enabled: Boolean(userId),
    staleTime: 0,
  });
}

function useParticipantMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(participant) {
      queryClient.setQueryData(getParticipantKey(participant.id), participant);
      queryClient.invalidateQueries({ queryKey: ['organizer'] });
    },
    ...options,
  });
}

/** Updates the participant `userId`, or registers a new one without it. */
export function useSaveParticipant(userId) {
  const id = useClientId();
  return useParticipantMutation(
    values =>
      userId
        ? participantsApi.updateParticipant(userId, values)
        : participantsApi.createParticipant({ id, ...values }),
    INLINE_ERRORS,
  );
}

export function useSuspendParticipant() {
  return useParticipantMutation(participantsApi.suspendParticipant);
}

export function useLiftSuspension() {
  return useParticipantMutation(participantsApi.liftSuspension);
}

export function useReissueBadge() {
  return useParticipantMutation(participantsApi.reissueBadge);
}
