import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useFeedback } from '../contexts/FeedbackContext';
import { getAuthenticatedUserId } from '../services/apiClient';
import { isRejection } from '../services/apiError';
import { saveStar } from '../services/programmeApi';
import { INLINE_ERRORS } from '../services/queryClient';
import { useCurrentUser } from './useAccount';
import { pendingStarsQuery, scheduleQuery } from './useSchedule';

/** Sends pending stars one at a time, and retries each until the server answers it. */
export function useStarSync() {
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const { id: userId } = useCurrentUser();
  const { data: pendingStars } = useQuery(pendingStarsQuery);

  const { mutate, isPending } = useMutation({
    // A retry can outlive this user's sign-in, and must not use the next user's token.
    mutationFn: async ({ sessionId, isStarred }) =>
      getAuthenticatedUserId() === userId && saveStar(sessionId, isStarred),
    networkMode: 'online',
    retry: (_failureCount, error) => !isRejection(error),
    onSuccess(_result, star) {
      queryClient.setQueryData(
        scheduleQuery.queryKey,
        schedule => schedule && applyStar(schedule, star),
      );
      // Replaces a fetch in flight, which may predate the change.
      queryClient.invalidateQueries({ queryKey: scheduleQuery.queryKey });
    },
    onError: showError,
    onSettled: (_result, _error, star) =>
      queryClient.setQueryData(pendingStarsQuery.queryKey, stars =>
        removeAnsweredStar(stars, star),
      ),
    ...INLINE_ERRORS,
  });

  useEffect(() => {
    const [nextEntry] = Object.entries(pendingStars);
    if (nextEntry && !isPending) {
      const [sessionId, isStarred] = nextEntry;
      mutate({ sessionId, isStarred });
    }
  }, [pendingStars, isPending, mutate]);
}

function applyStar(schedule, { sessionId, isStarred }) {
  const items = schedule.items.filter(item => item.sessionId !== sessionId);
  return { ...schedule, items: isStarred ? [...items, { sessionId }] : items };
}

/** Removes the entry unless the user has changed it again since it was sent. */
function removeAnsweredStar(stars, { sessionId, isStarred }) {
  const { [sessionId]: latestValue, ...otherStars } = stars;
  return latestValue === isStarred ? otherStars : stars;
}
