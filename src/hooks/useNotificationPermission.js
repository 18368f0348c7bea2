import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { registerPushToken } from '../services/notificationsApi';

const QUERY_KEY = ['notificationPermission'];
const PROMPT_STORAGE_KEY = 'hasRequestedNotifications';

/** Returns `{isGranted, hasExactAlarms}`, or undefined until the phone has answered. */
export function useNotificationPermission() {
  const { permissions, pushGateway } = useAdapters();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      isGranted: (await permissions.check('notifications')) === 'granted',
      hasExactAlarms: await pushGateway.hasExactAlarms(),
    }),
    networkMode: 'always',
    // The user changes both in the system settings, and then returns to the app.
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Returns a function that shows the system prompt, or opens the settings if it cannot. */
export function useAllowNotifications() {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  return async function allowNotifications() {
    if ((await permissions.request('notifications')) === 'granted') {
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    } else {
      await permissions.openSettings();
    }
  };
}

/** Asks for the permission once per installation. */
export function useNotificationPrompt() {
  const { permissions, storage, crashReporter } = useAdapters();
  const queryClient = useQueryClient();
  useEffect(() => {
    async function requestPermissionOnce() {
      if (!(await storage.getItem(PROMPT_STORAGE_KEY))) {
        await permissions.request('notifications');
        await storage.setItem(PROMPT_STORAGE_KEY, 'true');
        await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }
    }
    requestPermissionOnce().catch(crashReporter.reportError);
  }, [permissions, storage, crashReporter, queryClient]);
}

/** Registers with the gateway once the permission is granted, and uploads its token, if any. */
export function usePushRegistration() {
  const { pushGateway } = useAdapters();
  const permission = useNotificationPermission();
  // A query, so that it waits for a connection and is repeated on each reconnect.
  useQuery({
    queryKey: ['pushRegistration'],
    enabled: Boolean(permission?.isGranted),
    async queryFn() {
      const pushToken = await pushGateway.register();
      if (pushToken) {
        await registerPushToken(pushToken);
      }
      return { pushToken };
    },
  });
}
