import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { i18n } from '../i18n';
import { accents } from '../theme';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending notifications per app, and Notifee 50 on Android.
const MAX_PENDING_REMINDERS = 50;

async function hasExactAlarms() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function createChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notifications.settings.reminders'),
    importance: AndroidImportance.HIGH,
  });
}

function buildNotification({ id, sessionId, title, body }) {
  return {
    id,
    title,
    body,
    data: { sessionId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: accents.participant.color,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function scheduleReminders(reminders) {
  await createChannel();
  const alarmType = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications();

  const now = Date.now();
  // An inexact alarm can be late, and a clock correction can move a trigger into the past.
  const overdueReminders = reminders.filter(
    ({ id, triggerAt }) => triggerAt <= now && pendingIds.includes(id),
  );
  const futureReminders = reminders
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_PENDING_REMINDERS);
  await Promise.all([
    ...futureReminders.map(reminder =>
      notifee.createTriggerNotification(buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.triggerAt,
        alarmManager: { type: alarmType },
      }),
    ),
    ...overdueReminders.map(reminder =>
      notifee.displayNotification(buildNotification(reminder)),
    ),
  ]);
}

/** Creates the gateway that schedules reminders on the phone. Call it once, at start-up. */
export function createPushGateway() {
  let openListener = null;
  // A tap that arrived before the app subscribed.
  let pendingSessionId = null;
  let lastWrite = Promise.resolve();

  function deliverTap(notification) {
    const sessionId = notification?.data?.sessionId;
    if (sessionId && openListener) {
      openListener(sessionId);
    } else if (sessionId) {
      pendingSessionId = sessionId;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  // Concurrent writes would interleave their cancellations and their triggers.
  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => deliverTap(initial?.notification));

  return {
    /** Resolves to a vendor's push token, which local notifications do not have. */
    async register() {
      await createChannel();
      return null;
    },
    hasExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    onOpen(listener) {
      openListener = listener;
      if (pendingSessionId) {
        listener(pendingSessionId);
        pendingSessionId = null;
      }
      return () => {
        openListener = null;
      };
    },
    replaceReminders: reminders =>
      enqueueWrite(() => scheduleReminders(reminders)),
    clear: () => enqueueWrite(() => notifee.cancelAllNotifications()),
  };
}
