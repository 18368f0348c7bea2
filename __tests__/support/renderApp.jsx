import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeAdapters } from './fakeAdapters';
import { installFakeApi } from './fakeApi';
import { getFakeSocket } from './fakeSocket';
import { createSample, NOW, SAMPLE_EVENT } from './samples';

const USER_ID = '00000000-0000-4000-8000-0000000000aa';
const SETTLE_STEP_COUNT = 4;

/** Advances the fake timers by `durationMs`, and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function openScreen(name, params) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

/**
 * Renders the whole app on fake timers, adapters, API and socket.
 * `user` overrides fields of the signed-in attendee; null starts signed out.
 */
export async function renderApp({
  user = {},
  isOnline,
  responses,
  adapters: adapterOverrides,
} = {}) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const account = createSample('Account', {
    id: USER_ID,
    name: 'Maya Lind',
    exhibitorId: null,
    ...user,
  });
  const requests = installFakeApi({
    'GET /me': account,
    'GET /event': SAMPLE_EVENT,
    ...responses,
  });
  const login = user && { token: 'token', userId: account.id };
  const adapters = {
    ...createFakeAdapters({ login, isOnline }),
    ...adapterOverrides,
  };
  render(<App adapters={adapters} apiUrl="https://api.example.org" />);
  await advanceTime();
  return { account, adapters, requests, socket: getFakeSocket() };
}
