import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../support/fakeAdapters';
import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';

const DENIED_BANNER = /Notifications are turned off/;

async function openSettings(options) {
  const app = await renderApp(options);
  await openScreen('NotificationSettings');
  return app;
}

function createDeniedPermissions() {
  const { permissions } = createFakeAdapters();
  permissions.check.mockResolvedValue('denied');
  permissions.request.mockResolvedValue('denied');
  return permissions;
}

describe('the permission prompt', () => {
  test('does not appear before onboarding', async () => {
    const { adapters } = await renderApp({ user: { onboardedAt: null } });

    expect(adapters.permissions.request).not.toHaveBeenCalled();
  });

  test('appears once, and not again after a restart', async () => {
    const { adapters } = await renderApp();
    screen.unmount();
    await renderApp({ adapters });

    expect(adapters.permissions.request.mock.calls).toEqual([
      ['notifications'],
    ]);
  });
});

test('a push token from the gateway is sent to the server', async () => {
  const { pushGateway } = createFakeAdapters();
  pushGateway.register.mockResolvedValue('vendor-token');

  const { requests } = await renderApp({ adapters: { pushGateway } });

  expect(requests).toContainEqual(
    expect.objectContaining({
      operation: 'PUT /me/push-token',
      body: { pushToken: 'vendor-token' },
    }),
  );
});

test('the banner for a refused permission opens the system settings', async () => {
  const permissions = createDeniedPermissions();
  await openSettings({ adapters: { permissions } });
  expect(screen.getByText(DENIED_BANNER)).toBeVisible();

  fireEvent.press(screen.getByText('Open settings'));
  await advanceTime();

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('the banner disappears on return from granting the permission', async () => {
  const permissions = createDeniedPermissions();
  await openSettings({ adapters: { permissions } });

  act(() => focusManager.setFocused(false));
  permissions.check.mockResolvedValue('granted');
  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(screen.queryByText(DENIED_BANNER)).toBeNull();
});

test('without exact alarms, a banner opens their setting', async () => {
  const { pushGateway } = createFakeAdapters();
  pushGateway.hasExactAlarms.mockResolvedValue(false);
  await openSettings({ adapters: { pushGateway } });

  fireEvent.press(screen.getByText('Open settings'));

  expect(pushGateway.openAlarmSettings).toHaveBeenCalledTimes(1);
});

test('a failed change is reverted and reported', async () => {
  const failure = createErrorResponse(503, 'service_unavailable');
  await openSettings({
    responses: { 'PATCH /me/notification-settings': failure },
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Messages' }));
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
  expect(screen.getByText(/The summit is busy/)).toBeVisible();
});
