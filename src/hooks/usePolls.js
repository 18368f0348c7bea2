import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  cachePoll,
  cachePollResults,
  findCachedPoll,
  POLLS_KEY,
  removeCachedPoll,
} from '../services/pollCache';
import * as pollsApi from '../services/pollsApi';
import { isPollOpen, sortPollsByStatus } from '../utils/polls';
import { useClientId } from './useClientId';
import { useSocketEvent } from './useSocketEvent';
import { useSubscription } from './useSubscription';

export function useOpenPolls() {
  return useQuery({
    queryKey: [...POLLS_KEY, 'open'],
    queryFn: pollsApi.fetchOpenPolls,
  });
}

export function useSessionPolls(sessionId) {
  return useQuery({
    queryKey: [...POLLS_KEY, 'session', sessionId],
    queryFn: () => pollsApi.fetchSessionPolls(sessionId),
    select: sortPollsByStatus,
  });
}

export function useAllPolls() {
  return useQuery({
    queryKey: [...POLLS_KEY, 'all'],
    queryFn: pollsApi.fetchAllPolls,
    select: sortPollsByStatus,
  });
}

/** Returns the query for one poll. `data` is null once the poll has been deleted. */
export function usePoll(pollId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...POLLS_KEY, 'single', pollId],
    queryFn: async () => [await pollsApi.fetchPoll(pollId)],
    // A whole hall opens the banner at once, so a cached poll needs no request.
    initialData() {
      const poll = findCachedPoll(queryClient, pollId);
      return poll && [poll];
    },
    select: ([poll]) => poll ?? null,
  });
}

/** Keeps the results of an open `poll` current, once the user has voted in it. */
export function useLiveResults(poll) {
  const queryClient = useQueryClient();
  useSubscription(
    'poll',
    { pollId: poll.id },
    {
      enabled: isPollOpen(poll) && Boolean(poll.myOptionId),
      onSubscribed: results => cachePollResults(queryClient, results),
    },
  );
}

export function useCastVote(pollId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: optionId => pollsApi.castVote(pollId, optionId),
    onSuccess: (results, myOptionId) =>
      cachePollResults(queryClient, results, { myOptionId }),
    // The poll may have closed or changed, or the vote was stored and its response lost.
    onError() {
      queryClient.invalidateQueries({ queryKey: POLLS_KEY });
    },
  });
}

function usePollMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: poll => cachePoll(queryClient, poll),
  });
}

export function useSavePoll(pollId) {
  const id = useClientId();
  return usePollMutation(values =>
    pollsApi.savePoll(pollId, pollId ? values : { id, ...values }),
  );
}

export function useSetPollStatus(pollId) {
  return usePollMutation(status => pollsApi.savePollStatus(pollId, status));
}

export function useDeletePoll() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: pollsApi.deletePoll,
    onSuccess: (_body, pollId) => removeCachedPoll(queryClient, pollId),
  });
}

/** Applies poll events to the cache. They carry all their data, so none causes a request. */
export function usePollSync() {
  const queryClient = useQueryClient();
  useSocketEvent('poll:update', poll => cachePoll(queryClient, poll));
  useSocketEvent('poll:removed', ({ id }) => removeCachedPoll(queryClient, id));
  useSocketEvent('poll:results', results =>
    cachePollResults(queryClient, results),
  );
}
