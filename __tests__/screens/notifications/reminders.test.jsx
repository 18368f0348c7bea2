/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */

import notifee from '@notifee/react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPushGateway } from '../../../src/adapters/pushGateway';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { MINUTE_MS } from '../../../src/utils/time';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { resetNotifee } from '../../support/fakeNotifee';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, NOW } from '../../support/samples';

jest.mock('@notifee/react-native', () => require('../../support/fakeNotifee'));

// Starts at 11:30 in the event's time zone.
const SESSION = createSample('Session', {
  title: 'Who pays for prevention?',
  room: 'Stage B',
  start: '2027-05-14T09:30:00+00:00',
  end: '2027-05-14T10:30:00+00:00',
});
const REMINDER_ID = `reminder:${SESSION.id}:1810287000`;
const TRIGGER_TIME = '2027-05-14T09:20:00.000Z';
const CACHE_WRITE_DELAY_MS = 2000;

let system;

/** Renders the app on the Notifee gateway. The returned `server` state can be changed. */
async function renderWithNotifee({ adapters, ...serverState } = {}) {
  const server = {
    session: SESSION,
    isStarred: true,
    reminders: true,
    ...serverState,
  };
  const app = await renderApp({
    adapters: { pushGateway: createPushGateway(), ...adapters },
    responses: {
      'GET /sessions': () => [server.session],
      'GET /me/schedule': () => ({
        items: server.isStarred ? [{ sessionId: SESSION.id }] : [],
        reservedSessionIds: [],
        waitlist: [],
      }),
      'PUT /me/schedule/{session_id}': () => {
        server.isStarred = true;
      },
      'DELETE /me/schedule/{session_id}': () => {
        server.isStarred = false;
      },
      'GET /me/notification-settings': () =>
        createSample('NotificationSettings', { reminders: server.reminders }),
    },
  });
  async function emitEvent(eventName, payload) {
    act(() => app.socket.emit(eventName, payload));
    await advanceTime();
  }
  return { ...app, server, emitEvent };
}

function listTriggerTimes() {
  return [...system.triggers.values()].map(({ timestamp }) =>
    new Date(timestamp).toISOString(),
  );
}

async function pressStar() {
  await openScreen('SessionDetail', { sessionId: SESSION.id });
  fireEvent.press(screen.getByText(/(Add to|Remove from) my schedule/));
  await advanceTime();
}

function createServerReminder() {
  return createSample('Notification', {
    id: REMINDER_ID,
    kind: 'reminder',
    title: 'Reminder',
    body: 'from the server',
  });
}

beforeEach(() => {
  system = resetNotifee();
});

describe('trigger times', () => {
  test('a star sets a trigger 10 minutes before the start', async () => {
    await renderWithNotifee({ isStarred: false });

    await pressStar();

    expect(listTriggerTimes()).toEqual([TRIGGER_TIME]);
  });

  test('removing the star cancels the trigger', async () => {
    await renderWithNotifee();
    expect(listTriggerTimes()).toEqual([TRIGGER_TIME]);

    await pressStar();

    expect(listTriggerTimes()).toEqual([]);
  });

  test('a moved session moves the trigger', async () => {
    const { server, emitEvent } = await renderWithNotifee();

    server.session = { ...SESSION, start: '2027-05-14T10:00:00+00:00' };
    await emitEvent('connect');

    expect(listTriggerTimes()).toEqual(['2027-05-14T09:50:00.000Z']);
  });

  test.each([
    ['past', { start: '2027-05-14T07:00:00+00:00' }],
    ['imminent', { start: '2027-05-14T08:45:00+00:00' }],
    ['cancelled', { status: 'cancelled' }],
  ])('a session that is %s sets none', async (_state, changes) => {
    await renderWithNotifee({ session: { ...SESSION, ...changes } });

    expect([listTriggerTimes(), system.displayedIds]).toEqual([[], []]);
  });

  test('turning reminders off cancels the trigger', async () => {
    await renderWithNotifee();
    await openScreen('NotificationSettings');

    fireEvent.press(screen.getByRole('switch', { name: 'Session reminders' }));
    await advanceTime();

    expect(listTriggerTimes()).toEqual([]);
  });

  test('a phone in another time zone gets the same trigger and the event’s time', async () => {
    global.setTimeZone('Asia/Kolkata');
    expect(new Date(NOW).getTimezoneOffset()).toBe(-330);

    await renderWithNotifee();

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(listTriggerTimes()).toEqual([TRIGGER_TIME]);
    expect(notification.body).toBe('Starts at 11:30 · Stage B');
  });

  test.each([7, -90])(
    'a phone whose clock is off by %d minutes shifts the trigger alike',
    async minuteCount => {
      const { emitEvent } = await renderWithNotifee();

      jest.setSystemTime(Date.parse(NOW) + minuteCount * MINUTE_MS);
      await emitEvent('connect');

      const { timestamp } = system.triggers.get(REMINDER_ID);
      const shift = (timestamp - Date.parse(TRIGGER_TIME)) / MINUTE_MS;
      expect(shift).toBeCloseTo(minuteCount);
    },
  );
});

describe('the server’s copy', () => {
  test('shows no toast when the phone shows the same reminder', async () => {
    const { emitEvent } = await renderWithNotifee();

    await emitEvent('notification:new', createServerReminder());

    expect(screen.queryByText('Reminder · from the server')).toBeNull();
  });

  test('shows a toast when notifications are refused', async () => {
    const { permissions } = createFakeAdapters();
    permissions.check.mockResolvedValue('denied');
    const { emitEvent } = await renderWithNotifee({
      adapters: { permissions },
    });

    await emitEvent('notification:new', createServerReminder());

    expect(screen.getByText('Reminder · from the server')).toBeVisible();
  });
});

describe('a cold start without a connection', () => {
  /** Fills the stored cache, and returns a function that starts the app from it. */
  async function runAndCloseApp() {
    const { adapters } = await renderWithNotifee();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    screen.unmount();
    return () =>
      renderApp({
        isOnline: false,
        adapters: {
          storage: adapters.storage,
          pushGateway: createPushGateway(),
        },
      });
  }

  test('keeps the trigger', async () => {
    const startApp = await runAndCloseApp();

    await startApp();

    expect(listTriggerTimes()).toEqual([TRIGGER_TIME]);
  });

  test('opens the session of the tapped reminder', async () => {
    const startApp = await runAndCloseApp();
    system.initialNotification = {
      notification: { data: { sessionId: SESSION.id } },
    };

    await startApp();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SessionDetail',
      params: { sessionId: SESSION.id },
    });
  });
});

test('a revoked token cancels the trigger', async () => {
  const { emitEvent } = await renderWithNotifee();

  await emitEvent('auth:revoked');

  expect(listTriggerTimes()).toEqual([]);
});
