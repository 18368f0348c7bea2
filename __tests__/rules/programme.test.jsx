import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from '../support/renderApp';
import { createSample } from '../support/samples';

function createSession(title, hour, overrides) {
  const day = overrides?.day ?? 1;
  return createSample('Session', {
    id: title,
    title,
    type: 'talk',
    start: `2027-05-${13 + day}T${hour}:00:00+02:00`,
    end: `2027-05-${13 + day}T${hour}:45:00+02:00`,
    ...overrides,
  });
}

function renderProgramme(sessions, starredSessions = []) {
  return renderApp({
    responses: {
      'GET /sessions': sessions,
      'GET /meetings': [],
      'GET /me/schedule': {
        items: starredSessions.map(({ id }) => ({ sessionId: id })),
        reservedSessionIds: [],
        waitlist: [],
      },
    },
  });
}

function listShownTitles(sessions) {
  return sessions
    .map(({ title }) => title)
    .filter(title => screen.queryAllByText(title).length > 0);
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('Home', () => {
  test('shows the next three schedule items', async () => {
    const sessions = [12, 13, 14, 15].map(hour =>
      createSession(`Talk ${hour}`, hour),
    );

    await renderProgramme(sessions, sessions);

    expect(listShownTitles(sessions)).toEqual([
      'Talk 12',
      'Talk 13',
      'Talk 14',
    ]);
  });

  test('leaves out tomorrow’s schedule items', async () => {
    const sessions = [
      createSession('Sleep', 12),
      createSession('Diet', 12, { day: 2 }),
    ];

    await renderProgramme(sessions, sessions);

    expect(listShownTitles(sessions)).toEqual(['Sleep']);
  });
});

describe('Agenda', () => {
  const sessions = [
    createSession('Sleep', 12, { track: 'Longevity' }),
    createSession('Wearables', 13, { track: 'Technology' }),
    createSession('Diet', 12, { day: 2, track: 'Longevity' }),
  ];

  async function openAgenda(...programme) {
    await renderProgramme(...programme);
    await openScreen('Tabs', { screen: 'Agenda' });
  }

  test('the day switcher lists the other day', async () => {
    await openAgenda(sessions);

    await pressControl('tab', /^Day 2/);

    expect(listShownTitles(sessions)).toEqual(['Diet']);
  });

  test('the track filter hides other tracks', async () => {
    await openAgenda(sessions);

    await pressControl('button', 'Track');
    await pressControl('radio', 'Technology');

    expect(listShownTitles(sessions)).toEqual(['Wearables']);
  });

  test('the schedule filter keeps starred sessions', async () => {
    await openAgenda(sessions, [sessions[1]]);

    await pressControl('checkbox', 'My schedule');

    expect(listShownTitles(sessions)).toEqual(['Wearables']);
  });

  test('an empty schedule says how to fill it', async () => {
    await openAgenda(sessions);

    await pressControl('checkbox', 'My schedule');

    expect(screen.getByText('Add sessions with the star')).toBeOnTheScreen();
  });

  test('a break is a strip that cannot be opened or starred', async () => {
    await openAgenda([createSession('Lunch', 12, { type: 'break' })]);

    expect(screen.getByText(/Lunch/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Lunch/ })).toEqual([]);
  });
});
