import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { INLINE_ERRORS } from '../services/queryClient';
import { patchQueries, refetchAfterPending } from '../services/queryPatches';
import * as questionsApi from '../services/questionsApi';
import {
  applyPendingUpvotes,
  mergeQuestions,
  sortQuestions,
  upsertQuestion,
} from '../utils/questions';
import { useCurrentUser } from './useAccount';
import { useSocketEvent } from './useSocketEvent';
import { useSubscription } from './useSubscription';

const UPVOTE_KEY = ['upvote'];
const REVIEW_KEY = ['questionReview'];

const getListKey = sessionId => ['questions', sessionId];
const getCountKey = sessionId => ['questionCount', sessionId];

/** Returns `patchQuestions(sessionId, patch)`, which changes the cached list and its count. */
function usePatchQuestions() {
  const queryClient = useQueryClient();
  return (sessionId, patch) => {
    patchQueries(queryClient, getListKey(sessionId), patch);
    const questions = queryClient.getQueryData(getListKey(sessionId));
    if (questions) {
      queryClient.setQueryData(getCountKey(sessionId), {
        questionCount: questions.length,
      });
    }
  };
}

/** Returns the query for a session's live, sorted questions, with unsaved upvotes applied. */
export function useQuestions(sessionId) {
  const queryClient = useQueryClient();
  const queryKey = getListKey(sessionId);
  useSubscription(
    'session',
    { sessionId },
    { onSubscribed: () => refetchAfterPending(queryClient, queryKey) },
  );
  const pendingUpvotes = useMutationState({
    filters: { mutationKey: UPVOTE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return useQuery({
    queryKey,
    queryFn: () => questionsApi.fetchQuestions(sessionId),
    select: useCallback(
      questions =>
        sortQuestions(applyPendingUpvotes(questions, pendingUpvotes)),
      [pendingUpvotes],
    ),
    meta: { hasOwnCatchUp: true },
  });
}

export function useQuestionCount(sessionId) {
  return useQuery({
    queryKey: getCountKey(sessionId),
    queryFn: () => questionsApi.fetchQuestionCount(sessionId),
  }).data?.questionCount;
}

export function useQuestionsForReview(hidden) {
  return useQuery({
    queryKey: [...REVIEW_KEY, hidden],
    queryFn: () => questionsApi.fetchQuestionsForReview(hidden),
    staleTime: 0,
  });
}

export function useAskQuestion(sessionId) {
  const patchQuestions = usePatchQuestions();
  return useMutation({
    mutationFn: values => questionsApi.askQuestion(sessionId, values),
    onSuccess: question =>
      patchQuestions(sessionId, list => upsertQuestion(list, question)),
    ...INLINE_ERRORS,
  });
}

/** Returns the mutation for `{id, hasUpvoted}`. Requests are sent one at a time, in order. */
export function useSetUpvote(sessionId) {
  const patchQuestions = usePatchQuestions();
  return useMutation({
    mutationKey: UPVOTE_KEY,
    scope: { id: 'upvote' },
    mutationFn: questionsApi.saveUpvote,
    onSuccess: (total, { hasUpvoted }) =>
      patchQuestions(sessionId, list =>
        mergeQuestions(list, [{ ...total, hasUpvoted }]),
      ),
  });
}

/** Returns the mutation for `{id, sessionId, status}`. */
export function useSetQuestionStatus() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: questionsApi.saveQuestionStatus,
    onSuccess: (_body, { sessionId }) =>
      Promise.all(
        [getListKey(sessionId), getCountKey(sessionId), REVIEW_KEY].map(
          queryKey => queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}

/** Applies the events of watched sessions to the cache. */
export function useQuestionSync() {
  const queryClient = useQueryClient();
  const patchQuestions = usePatchQuestions();
  const user = useCurrentUser();

  function applyQuestion(question) {
    patchQuestions(question.sessionId, list => upsertQuestion(list, question));
    // An event never names an anonymous author, whom an organizer may see.
    if (question.anonymous && user.role === 'organizer') {
      refetchAfterPending(queryClient, getListKey(question.sessionId));
    }
  }

  useSocketEvent('question:new', applyQuestion);
  useSocketEvent('question:update', applyQuestion);
  useSocketEvent('question:hidden', ({ id, sessionId }) =>
    patchQuestions(sessionId, list => list.filter(item => item.id !== id)),
  );
  useSocketEvent('question:upvote', ({ sessionId, totals }) =>
    patchQuestions(sessionId, list => mergeQuestions(list, totals)),
  );
}
