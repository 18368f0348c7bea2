import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import * as notificationsApi from '../services/notificationsApi';
import { INLINE_ERRORS, PERSISTED } from '../services/queryClient';
import { patchQueries } from '../services/queryPatches';

const notificationsQuery = {
  queryKey: ['notifications'],
  queryFn: notificationsApi.fetchNotifications,
  ...PERSISTED,
};

// Persisted, because reminders are rescheduled offline.
const settingsQuery = {
  queryKey: ['notificationSettings'],
  queryFn: notificationsApi.fetchNotificationSettings,
  ...PERSISTED,
};

export function useNotifications() {
  return useQuery(notificationsQuery);
}

function countUnread(notifications) {
  return notifications.filter(({ isRead }) => !isRead).length;
}

export function useUnreadNotificationCount() {
  return useQuery({ ...notificationsQuery, select: countUnread }).data ?? 0;
}

/** Returns a function that puts a notification from the socket at the top of the inbox. */
export function useAddNotification() {
  const queryClient = useQueryClient();
  return notification =>
    patchQueries(queryClient, notificationsQuery.queryKey, notifications =>
      notifications.some(({ id }) => id === notification.id)
        ? notifications
        : [notification, ...notifications],
    );
}

/** Marks a list of notification ids as read. A failure is silent: they stay unread. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: notificationsApi.markNotificationsRead,
    onSuccess: (_result, ids) =>
      patchQueries(queryClient, notificationsQuery.queryKey, notifications =>
        notifications.map(notification =>
          ids.includes(notification.id)
            ? { ...notification, isRead: true }
            : notification,
        ),
      ),
    ...INLINE_ERRORS,
  });
}

/** Returns the query for `{reminders, messages, meetingUpdates}`. */
export function useNotificationSettings() {
  return useQuery(settingsQuery);
}

/** Applies `{name, isOn}` at once, and reverts it if the request fails. */
export function useUpdateNotificationSetting() {
  const queryClient = useQueryClient();

  function setCachedSetting(name, isOn) {
    queryClient.setQueryData(settingsQuery.queryKey, settings => ({
      ...settings,
      [name]: isOn,
    }));
  }

  return useMutation({
    mutationFn: ({ name, isOn }) =>
      notificationsApi.updateNotificationSettings({ [name]: isOn }),
    // Sends quick successive changes in order.
    scope: { id: 'notificationSettings' },
    async onMutate({ name, isOn }) {
      await queryClient.cancelQueries({ queryKey: settingsQuery.queryKey });
      setCachedSetting(name, isOn);
    },
    onError: (_error, { name, isOn }) => setCachedSetting(name, !isOn),
  });
}
