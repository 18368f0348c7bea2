import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as meetingsApi from '../services/meetingsApi';
import { INLINE_ERRORS, PERSISTED } from '../services/queryClient';
import { getMeetingGroup } from '../utils/meetings';
import { useNow } from './useNow';
import { useSocketEvent } from './useSocketEvent';

const MEETING_OPTIONS_KEY = 'meetingOptions';

const meetingsQuery = {
  queryKey: ['meetings'],
  queryFn: meetingsApi.fetchMeetings,
  ...PERSISTED,
};

export function useMeetings() {
  return useQuery(meetingsQuery);
}

/** Returns the meetings that are pending, or accepted and not over, each with its `group`. */
export function useOpenMeetings() {
  const { data: meetings = [] } = useMeetings();
  const now = useNow();
  return meetings
    .map(meeting => ({ ...meeting, group: getMeetingGroup(meeting, now) }))
    .filter(meeting => meeting.group !== 'past');
}

/** Returns the number of upcoming accepted meetings plus requests that await the user's answer. */
export function useMeetingCount() {
  return useOpenMeetings().filter(meeting => meeting.group !== 'sent').length;
}

export function useIncomingRequestCount() {
  return useOpenMeetings().filter(({ group }) => group === 'incoming').length;
}

export function useMeetingOptions(userId) {
  return useQuery({
    queryKey: [MEETING_OPTIONS_KEY, userId],
    queryFn: () => meetingsApi.fetchMeetingOptions(userId),
    // The other person's meetings change without an event to this user.
    staleTime: 0,
  });
}

function invalidateMeetingQueries(queryClient) {
  for (const key of ['meetings', MEETING_OPTIONS_KEY, 'matches']) {
    queryClient.invalidateQueries({ queryKey: [key] });
  }
}

function useMeetingMutation({ onSaved, ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess(meeting) {
      queryClient.setQueryData(meetingsQuery.queryKey, (meetings = []) => [
        ...meetings.filter(({ id }) => id !== meeting.id),
        meeting,
      ]);
      onSaved?.(meeting);
    },
    // A refusal also means that the cached meetings or slots are out of date.
    onSettled: () => invalidateMeetingQueries(queryClient),
  });
}

export function useRequestMeeting() {
  return useMeetingMutation({
    mutationFn: meetingsApi.requestMeeting,
    ...INLINE_ERRORS,
  });
}

/** `onSaved(meeting)` runs even if the change has unmounted the caller. */
export function useUpdateMeeting(onSaved) {
  return useMeetingMutation({ mutationFn: meetingsApi.updateMeeting, onSaved });
}

/** Refetches meetings, free slots and matches whenever one of the user's meetings changes. */
export function useMeetingSync() {
  const queryClient = useQueryClient();
  useSocketEvent('meeting:update', () => invalidateMeetingQueries(queryClient));
}
