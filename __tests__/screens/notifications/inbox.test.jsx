import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

function createNotification(overrides) {
  return createSample('Notification', {
    id: 'first',
    kind: 'announcement',
    title: 'Lunch is ready',
    body: 'On the terrace',
    sessionId: null,
    isRead: false,
    ...overrides,
  });
}

async function openInbox(notifications) {
  const app = await renderApp({
    responses: { 'GET /me/notifications': notifications },
  });
  await openScreen('Inbox');
  return app;
}

test('opening the inbox marks unread entries as read, and keeps them highlighted', async () => {
  const { requests } = await openInbox([
    createNotification(),
    createNotification({ id: 'second', isRead: true }),
  ]);

  const bodies = requests
    .filter(({ operation }) => operation === 'POST /me/notifications/read')
    .map(({ body }) => body);
  expect(bodies).toEqual([{ ids: ['first'] }]);
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test.each([
  ['reminder', SAMPLE_ID, 'SessionDetail'],
  ['programme_change', SAMPLE_ID, 'SessionDetail'],
  ['meeting', null, 'MyMeetings'],
])('a %s entry opens what it is about', async (kind, sessionId, routeName) => {
  await openInbox([createNotification({ kind, sessionId })]);

  fireEvent.press(screen.getByText('Lunch is ready'));
  await advanceTime();

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
});

test('an announcement opens in full', async () => {
  await openInbox([createNotification()]);

  fireEvent.press(screen.getByText('Lunch is ready'));

  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('a repeated socket event adds one entry', async () => {
  const { socket } = await openInbox([]);

  act(() => socket.emit('notification:new', createNotification()));
  act(() => socket.emit('notification:new', createNotification()));
  await advanceTime();

  expect(screen.getAllByText('On the terrace')).toHaveLength(1);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with meetingUpdates=%s, a meeting update shows %d toasts',
  async (meetingUpdates, expectedCount) => {
    const settings = createSample('NotificationSettings', { meetingUpdates });
    const { socket } = await renderApp({
      responses: { 'GET /me/notification-settings': settings },
    });

    const notification = createNotification({ kind: 'meeting' });
    act(() => socket.emit('notification:new', notification));

    expect(screen.queryAllByText('Lunch is ready')).toHaveLength(expectedCount);
  },
);
