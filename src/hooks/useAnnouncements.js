import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as notificationsApi from '../services/notificationsApi';

const ANNOUNCEMENTS_KEY = ['announcements'];

export function useAnnouncements() {
  return useQuery({
    queryKey: ANNOUNCEMENTS_KEY,
    queryFn: notificationsApi.fetchAnnouncements,
    staleTime: 0,
  });
}

export function useAnnouncementAudiences() {
  return useQuery({
    queryKey: ['announcementAudiences'],
    queryFn: notificationsApi.fetchAnnouncementAudiences,
    staleTime: 0,
  });
}

export function useSendAnnouncement() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: notificationsApi.sendAnnouncement,
    // Also after an error: a request that timed out may have been sent.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ANNOUNCEMENTS_KEY });
    },
  });
}
