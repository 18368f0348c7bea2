import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as chatApi from '../services/chatApi';

const QUEUE_REFETCH_INTERVAL_MS = 15000;

export function useReportedMessages() {
  return useQuery({
    queryKey: ['organizer', 'reportedMessages'],
    queryFn: chatApi.fetchReportedMessages,
    staleTime: 0,
    refetchInterval: QUEUE_REFETCH_INTERVAL_MS,
  });
}

function useModerationMutation(mutationFn, onSuccess) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess,
    // Also after a refusal, which means that another organizer has decided first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['organizer'] }),
  });
}

export function useReportMessage(onSuccess) {
  return useModerationMutation(chatApi.reportMessage, onSuccess);
}

export function useRestoreMessage(onSuccess) {
  return useModerationMutation(chatApi.restoreMessage, onSuccess);
}

export function useDeleteMessage(onSuccess) {
  return useModerationMutation(chatApi.deleteMessage, onSuccess);
}
