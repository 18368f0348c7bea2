import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { accents } from '../theme';

const CHANNEL_ID = 'reminders';
// iOS keeps 64 pending notifications per app, and Notifee 50 on Android.
const MAX_PENDING_REMINDERS = 50;

async function selectAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

function createChannel() {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Session reminders',
    importance: AndroidImportance.HIGH,
  });
}

function scheduleReminder({ id, sessionId, title, body, triggerAt }, type) {
  return notifee.createTriggerNotification(
    {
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
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      alarmManager: { type },
    },
  );
}

async function scheduleReminders(reminders) {
  await createChannel();
  const alarmType = await selectAlarmType();
  await notifee.cancelTriggerNotifications();
  const earliestReminders = reminders
    .filter(({ triggerAt }) => triggerAt > Date.now())
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_PENDING_REMINDERS);
  await Promise.all(
    earliestReminders.map(reminder => scheduleReminder(reminder, alarmType)),
  );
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
    async register() {
      await createChannel();
    },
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
