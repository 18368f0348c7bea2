import { StackActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { navigationRef } from '../navigation/navigationRef';
import { clockOffsetStore } from '../services/clock';
import { buildReminders } from '../utils/reminders';
import { useDayPlan } from './useDayPlan';
import { useEventTime } from './useEvent';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationSettings } from './useNotifications';
import { useSocketEvent } from './useSocketEvent';

/**
 * Keeps the phone's scheduled reminders equal to the day plan.
 * Returns `isShownByPhone(notificationId)`.
 */
export function useReminderSync() {
  const { pushGateway, crashReporter } = useAdapters();
  const plan = useDayPlan();
  const eventTime = useEventTime();
  const permission = useNotificationPermission();
  const isSettingOn = useNotificationSettings().data?.reminders;
  const clockOffset = useSyncExternalStore(
    clockOffsetStore.subscribe,
    clockOffsetStore.getValue,
  );

  const listReminders = useCallback(
    () =>
      isSettingOn && permission?.isGranted
        ? buildReminders({ plan, eventTime, clockOffset })
        : [],
    [isSettingOn, permission, plan, eventTime, clockOffset],
  );
  // Until both have loaded, the reminders from the previous run stay in place.
  const isLoaded = isSettingOn !== undefined && permission !== undefined;
  const syncReminders = useCallback(() => {
    if (isLoaded) {
      pushGateway
        .replaceReminders(listReminders())
        .catch(crashReporter.reportError);
    }
  }, [isLoaded, listReminders, pushGateway, crashReporter]);

  useEffect(() => {
    syncReminders();
    // Refills the system's limited number of pending notifications.
    return focusManager.subscribe(isFocused => isFocused && syncReminders());
  }, [syncReminders]);

  // Makes the gateway show its copy now, if the system has delayed the alarm.
  useSocketEvent('notification:new', ({ kind }) => {
    if (kind === 'reminder') {
      syncReminders();
    }
  });

  return notificationId =>
    listReminders().some(({ id }) => id === notificationId);
}

function openSession(sessionId) {
  const { name, params } = navigationRef.getCurrentRoute();
  if (name !== 'SessionDetail' || params.sessionId !== sessionId) {
    navigationRef.dispatch(StackActions.push('SessionDetail', { sessionId }));
  }
}

/** Opens the session of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps() {
  const { pushGateway } = useAdapters();
  useEffect(() => pushGateway.onOpen(openSession), [pushGateway]);
}
