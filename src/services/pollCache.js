import { isPollOpen, updatePoll, upsertPoll } from '../utils/polls';
import { patchQueries } from './queryPatches';

/** Every poll query has the key `[...POLLS_KEY, scope, id?]`, and a list of polls as its data. */
export const POLLS_KEY = ['polls'];

const FILTERS_BY_SCOPE = {
  all: () => true,
  open: isPollOpen,
  session: (poll, id) => poll.sessionId === id && poll.status !== 'draft',
  single: (poll, id) => poll.id === id,
};

/** Adds `poll` to each cached list that it belongs to, and removes it from the others. */
export function cachePoll(queryClient, poll) {
  patchQueries(queryClient, POLLS_KEY, (polls, [, scope, id]) =>
    upsertPoll(polls, poll).filter(item => FILTERS_BY_SCOPE[scope](item, id)),
  );
}

/** Stores `results`, and any other `changes` to their poll. */
export function cachePollResults(queryClient, results, changes) {
  patchQueries(queryClient, POLLS_KEY, polls =>
    updatePoll(polls, { id: results.pollId, results, ...changes }),
  );
}

export function removeCachedPoll(queryClient, pollId) {
  patchQueries(queryClient, POLLS_KEY, polls =>
    polls.filter(poll => poll.id !== pollId),
  );
}

export function findCachedPoll(queryClient, pollId) {
  return queryClient
    .getQueriesData({ queryKey: POLLS_KEY, type: 'active' })
    .flatMap(([, polls]) => polls ?? [])
    .find(poll => poll.id === pollId);
}
