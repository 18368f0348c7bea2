const STATUS_ORDER = ['open', 'draft', 'closed'];

/** Applies `changes` to `poll`, except results that are missing or older than its own. */
export function mergePoll(poll, changes) {
  const hasNewerResults =
    changes.results &&
    changes.results.voteCount >= (poll.results?.voteCount ?? 0);
  return {
    ...poll,
    ...changes,
    results: hasNewerResults ? changes.results : poll.results,
  };
}

export function updatePoll(polls, changes) {
  return polls.map(poll =>
    poll.id === changes.id ? mergePoll(poll, changes) : poll,
  );
}

export function upsertPoll(polls, poll) {
  return polls.some(({ id }) => id === poll.id)
    ? updatePoll(polls, poll)
    : [{ myOptionId: null, ...poll }, ...polls];
}

export function isPollOpen(poll) {
  return poll.status === 'open';
}

export function sortPollsByStatus(polls) {
  return STATUS_ORDER.flatMap(status =>
    polls.filter(poll => poll.status === status),
  );
}

/**
 * Returns the poll for the Home banner, from `openPolls` (newest first). It prefers one without
 * the user's vote, and then one of the whole event or of a session in `starredIds`.
 */
export function findBannerPoll(openPolls, starredIds) {
  const unansweredPolls = openPolls.filter(poll => !poll.myOptionId);
  const candidates = unansweredPolls.length ? unansweredPolls : openPolls;
  return (
    candidates.find(
      poll => !poll.sessionId || starredIds.has(poll.sessionId),
    ) ?? candidates[0]
  );
}
