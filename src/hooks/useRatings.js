import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { INLINE_ERRORS, PERSISTED } from '../services/queryClient';
import * as ratingsApi from '../services/ratingsApi';

const FEEDBACK_REFETCH_INTERVAL_MS = 30000;

const myRatingsQuery = {
  queryKey: ['myRatings'],
  queryFn: ratingsApi.fetchMyRatings,
  ...PERSISTED,
};

export function useMyRatings() {
  return useQuery(myRatingsQuery);
}

/** Returns the user's rating of session `sessionId`, if any. */
export function useMyRating(sessionId) {
  return useMyRatings().data?.find(rating => rating.sessionId === sessionId);
}

export function useRateSession(sessionId) {
  const queryClient = useQueryClient();
  const { queryKey } = myRatingsQuery;
  return useMutation({
    mutationFn: values => ratingsApi.saveRating(sessionId, values),
    onSuccess(rating) {
      queryClient.setQueryData(queryKey, (ratings = []) => [
        ...ratings.filter(other => other.sessionId !== sessionId),
        rating,
      ]);
      queryClient.invalidateQueries({ queryKey });
    },
    ...INLINE_ERRORS,
  });
}

function useFeedbackQuery(scope, queryFn) {
  return useQuery({
    queryKey: ['sessionFeedback', scope],
    queryFn,
    staleTime: 0,
    refetchInterval: FEEDBACK_REFETCH_INTERVAL_MS,
  });
}

export function useRatingSummary(sessionId) {
  return useFeedbackQuery(sessionId, () =>
    ratingsApi.fetchRatingSummary(sessionId),
  );
}

export function useSpeakerFeedback() {
  return useFeedbackQuery('mine', ratingsApi.fetchSpeakerFeedback);
}

export function useAllFeedback() {
  return useFeedbackQuery('all', ratingsApi.fetchAllFeedback);
}
