import notifee, { AndroidNotificationSetting } from '@notifee/react-native';

/** Gives Notifee's Jest mock the state of the system's scheduler, and returns that state. */
export function installFakeNotifee() {
  const system = {
    /** Pending triggers by notification id. */
    triggers: new Map(),
    displayedIds: [],
    alarmSetting: AndroidNotificationSetting.ENABLED,
    initialNotification: null,
  };
  const implementations = {
    createTriggerNotification({ id }, trigger) {
      if (trigger.timestamp <= Date.now()) {
        throw new Error('trigger.timestamp must be in the future.');
      }
      system.triggers.set(id, trigger);
    },
    displayNotification: ({ id }) => system.displayedIds.push(id),
    getTriggerNotificationIds: () => [...system.triggers.keys()],
    cancelTriggerNotifications: () => system.triggers.clear(),
    cancelAllNotifications: () => system.triggers.clear(),
    getNotificationSettings: () => ({
      android: { alarm: system.alarmSetting },
    }),
    getInitialNotification: () => system.initialNotification,
  };
  Object.entries(implementations).forEach(([name, implementation]) =>
    notifee[name].mockImplementation(async (...parameters) =>
      implementation(...parameters),
    ),
  );
  return system;
}
