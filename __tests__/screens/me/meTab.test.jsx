import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../support/fakeAdapters';
import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, NOW, SAMPLE_ID } from '../../support/samples';

const USER_ID = '00000000-0000-4000-8000-0000000000bb';
const QUEUE_KEY = `leadQueue:${USER_ID}`;
const CONDITIONAL_ROWS = ['My sessions', 'Scan a badge', 'Organizer tools'];

async function openMeTab({ user, ...options } = {}) {
  const app = await renderApp({ user: { id: USER_ID, ...user }, ...options });
  await openScreen('Tabs', { screen: 'Me' });
  return app;
}

function openMeTabWithUnsyncedLead() {
  const storage = createMemoryStorage();
  const target = { code: 'ABCDEFGHJK', source: 'badge', capturedAt: NOW };
  storage.setItem(
    QUEUE_KEY,
    JSON.stringify([{ id: '1', target, changes: {} }]),
  );
  return openMeTab({
    user: { exhibitorId: SAMPLE_ID },
    adapters: { storage },
    responses: {
      'POST /leads/scans': createErrorResponse(503, 'service_unavailable'),
    },
  });
}

async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press(screen.getAllByText(text).at(-1));
    await advanceTime();
  }
}

test.each([
  ['an attendee', {}, [], []],
  ['a speaker without a session', { role: 'speaker' }, [], []],
  ['an attendee on a panel', {}, [USER_ID], ['My sessions']],
  ['an exhibitor without a stand', { role: 'exhibitor' }, [], []],
  ['stand staff', { exhibitorId: SAMPLE_ID }, [], ['Scan a badge']],
  ['an organizer', { role: 'organizer' }, [], ['Organizer tools']],
])('shows %s only their tools', async (_name, user, speakerIds, expected) => {
  const sessions = [createSample('Session', { speakerIds })];

  await openMeTab({ user, responses: { 'GET /sessions': sessions } });

  const shownRows = CONDITIONAL_ROWS.filter(text => screen.queryByText(text));
  expect(shownRows).toEqual(expected);
});

describe('sign-out', () => {
  test('clears reminders and files after the confirmation', async () => {
    const { adapters } = await openMeTab();

    await pressTexts('Sign out', 'Sign out');

    expect(adapters.pushGateway.clear).toHaveBeenCalledTimes(1);
    expect(adapters.files.clear).toHaveBeenCalledTimes(1);
  });

  test('does not wait for the server', async () => {
    await openMeTab({
      responses: { 'POST /auth/sign-out': () => new Promise(() => {}) },
    });

    await pressTexts('Sign out', 'Sign out');

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { adapters } = await openMeTab();

    await pressTexts('Sign out', 'Cancel');

    expect(adapters.tokenStore.clear).not.toHaveBeenCalled();
  });

  test('warns about unsynced leads', async () => {
    await openMeTabWithUnsyncedLead();

    await pressTexts('Sign out');

    expect(screen.getByText(/1 lead has not synced yet/)).toBeVisible();
  });
});

describe('account deletion', () => {
  test('signs out and erases unsynced leads', async () => {
    const { adapters } = await openMeTabWithUnsyncedLead();

    await pressTexts('Delete account', 'Delete my account', 'Delete');

    expect(adapters.tokenStore.clear).toHaveBeenCalled();
    expect(adapters.storage.entries.get(QUEUE_KEY)).toBe('[]');
  });

  test('tells the last organizer why it is refused', async () => {
    const { adapters } = await openMeTab({
      responses: { 'DELETE /me': createErrorResponse(409, 'last_organizer') },
    });

    await pressTexts('Delete account', 'Delete my account', 'Delete');

    expect(screen.getByText(/needs at least one organizer/)).toBeVisible();
    expect(adapters.tokenStore.clear).not.toHaveBeenCalled();
  });
});
