import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED } from '../services/queryClient';
import { hasEnded } from '../utils/time';
import { useMyRatings } from './useRatings';

/** Ids of the sessions whose invitation the user has opened or dismissed. */
const answeredIdsQuery = {
  queryKey: ['answeredRatingInvitations'],
  queryFn: skipToken,
  initialData: [],
  ...PERSISTED,
};

/** Returns the last ended `session` of `plan` if it awaits a rating, and `closeInvitation`. */
export function useRatingInvitation(plan, now) {
  const queryClient = useQueryClient();
  const { data: answeredIds } = useQuery(answeredIdsQuery);
  const { data: ratings } = useMyRatings();

  const session = plan
    .filter(
      item =>
        ['starred', 'reserved'].includes(item.kind) &&
        !item.isCancelled &&
        hasEnded(item, now),
    )
    .at(-1)?.session;
  const isDue =
    session &&
    ratings?.every(rating => rating.sessionId !== session.id) &&
    !answeredIds.includes(session.id);

  return {
    session: isDue ? session : null,
    closeInvitation: () =>
      queryClient.setQueryData(answeredIdsQuery.queryKey, [
        ...answeredIds,
        session.id,
      ]),
  };
}
