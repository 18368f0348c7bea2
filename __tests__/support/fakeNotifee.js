/** Replaces the module `@notifee/react-native`, and keeps the state of the system's scheduler. */

export const AlarmType = {
  SET_AND_ALLOW_WHILE_IDLE: 1,
  SET_EXACT_AND_ALLOW_WHILE_IDLE: 3,
};
export const AndroidImportance = { HIGH: 4 };
export const AndroidNotificationSetting = { DISABLED: 0, ENABLED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

let system;

/** Empties the scheduler, and returns its new state. */
export function resetNotifee() {
  system = {
    /** Pending triggers by notification id. */
    triggers: new Map(),
    displayedIds: [],
    alarmSetting: AndroidNotificationSetting.ENABLED,
    initialNotification: null,
  };
  return system;
}

export default {
  createChannel: jest.fn(async ({ id }) => id),
  createTriggerNotification: jest.fn(async ({ id }, trigger) => {
    if (trigger.timestamp <= Date.now()) {
      throw new Error('trigger.timestamp must be in the future.');
    }
    system.triggers.set(id, trigger);
  }),
  displayNotification: async ({ id }) => system.displayedIds.push(id),
  getTriggerNotificationIds: async () => [...system.triggers.keys()],
  cancelTriggerNotifications: async () => system.triggers.clear(),
  cancelAllNotifications: async () => system.triggers.clear(),
  getNotificationSettings: async () => ({
    android: { alarm: system.alarmSetting },
  }),
  getInitialNotification: async () => system.initialNotification,
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
};
