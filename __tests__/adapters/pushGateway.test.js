import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';

import { createPushGateway } from '../../src/adapters/pushGateway';
import { MINUTE_MS } from '../../src/utils/time';
import { resetNotifee } from '../support/fakeNotifee';

jest.mock('@notifee/react-native', () => require('../support/fakeNotifee'));

let system;

function createReminder(id, minutesFromNow) {
  const triggerAt = Date.now() + minutesFromNow * MINUTE_MS;
  return { id, sessionId: id, title: 'Title', body: 'Body', triggerAt };
}

function createPressEvent(sessionId, type = EventType.PRESS) {
  return { type, detail: { notification: { data: { sessionId } } } };
}

beforeEach(() => {
  system = resetNotifee();
});

describe('scheduling', () => {
  test('keeps the 50 earliest reminders', async () => {
    const reminders = Array.from({ length: 70 }, (_item, index) =>
      createReminder(`in-${70 - index}`, 70 - index),
    );

    await createPushGateway().replaceReminders(reminders);

    const ids = [...system.triggers.keys()];
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([50, 'in-1', 'in-50']);
  });

  test.each([
    ['ENABLED', AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['DISABLED', AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('respects an exact-alarm permission that is %s', async (name, type) => {
    system.alarmSetting = AndroidNotificationSetting[name];

    await createPushGateway().replaceReminders([createReminder('talk', 5)]);

    expect(system.triggers.get('talk').alarmManager).toEqual({ type });
  });

  test('shows a pending reminder once when it has become overdue', async () => {
    const gateway = createPushGateway();
    await gateway.replaceReminders([createReminder('talk', 5)]);

    await gateway.replaceReminders([createReminder('talk', -1)]);
    await gateway.replaceReminders([createReminder('talk', -1)]);

    expect(system.displayedIds).toEqual(['talk']);
    expect(system.triggers.size).toBe(0);
  });

  test('applies concurrent writes in order', async () => {
    const gateway = createPushGateway();

    await Promise.all([
      gateway.replaceReminders([createReminder('talk', 5)]),
      gateway.clear(),
    ]);

    expect(system.triggers.size).toBe(0);
  });

  test('accepts a write after a failed one', async () => {
    const gateway = createPushGateway();
    notifee.createChannel.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(gateway.replaceReminders([])).rejects.toThrow('Unavailable');

    await gateway.replaceReminders([createReminder('talk', 5)]);

    expect([...system.triggers.keys()]).toEqual(['talk']);
  });
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a tap from %s',
    async methodName => {
      const listener = jest.fn();
      createPushGateway().onOpen(listener);

      await notifee[methodName].mock.lastCall[0](createPressEvent('talk'));

      expect(listener.mock.calls).toEqual([['talk']]);
    },
  );

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    createPushGateway().onOpen(listener);

    await notifee.onForegroundEvent.mock.lastCall[0](
      createPressEvent('talk', EventType.DISMISSED),
    );

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the tap that launched the app to the first listener only', async () => {
    system.initialNotification = createPressEvent('talk').detail;
    const gateway = createPushGateway();
    await gateway.register();
    const listener = jest.fn();

    gateway.onOpen(listener)();
    gateway.onOpen(listener);

    expect(listener.mock.calls).toEqual([['talk']]);
  });
});
