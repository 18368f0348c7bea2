import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import {
  advanceTime,
  openScreen,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

async function openAsOrganizer(routeName, params, responses) {
  const app = await renderApp({ user: { role: 'organizer' }, responses });
  await openScreen(routeName, params);
  const listBodies = operation =>
    app.requests
      .filter(request => request.operation === operation)
      .map(request => request.body);
  return { ...app, listBodies };
}

test('an attendee waits while no event exists', async () => {
  await renderApp({
    responses: {
      'GET /event': createErrorResponse(404, 'event_not_configured'),
    },
  });

  expect(screen.getByText('The event is being prepared')).toBeOnTheScreen();
});

test('the session editor sends only what changed', async () => {
  const session = createSample('Session', { end: '2027-05-14T10:00:00Z' });
  const { listBodies } = await openAsOrganizer(
    'OrganizerSessionEditor',
    { sessionId: session.id },
    { 'GET /sessions': [session] },
  );

  fireEvent.changeText(screen.getByLabelText('Room'), 'Lab 2');
  await pressButton('Save');

  expect(listBodies('PATCH /organizer/sessions/{session_id}')).toEqual([
    { room: 'Lab 2' },
  ]);
});

test.each([
  ['Move everything', [undefined, true]],
  ['Keep editing', [undefined]],
])(
  '"%s" decides whether sessions follow new dates',
  async (answer, expectedFlags) => {
    const details = { sessionCount: 2, meetingCount: 1 };
    const { listBodies } = await openAsOrganizer('OrganizerEvent', undefined, {
      'PUT /organizer/event': createErrorResponse(409, 'plans_would_move', {
        details,
      }),
    });
    fireEvent.changeText(
      screen.getByLabelText('Support e-mail'),
      'help@example.org',
    );

    await pressButton('Save');
    expect(screen.getByText(/^2 sessions and 1 meeting/)).toBeOnTheScreen();
    await pressButton(answer);

    expect(
      listBodies('PUT /organizer/event').map(body => body.movePlans),
    ).toEqual(expectedFlags);
  },
);

test('moving day 1 past day 2 moves day 2 along', async () => {
  await openAsOrganizer('OrganizerEvent');
  await pressButton(/^Day 1,/);

  const picker = screen.getByTestId('date-time-picker');
  fireEvent(picker, 'change', new Date('2027-06-30'));
  await advanceTime();

  expect(
    screen.getByRole('button', { name: 'Day 2, 1 Jul 2027' }),
  ).toBeOnTheScreen();
});

test('a refused walk-in keeps what was typed', async () => {
  await openAsOrganizer('OrganizerParticipantEditor', undefined, {
    'POST /organizer/participants': createErrorResponse(409, 'email_taken', {
      fields: { email: ['Already registered.'] },
    }),
  });

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');
  await pressButton('Save');

  expect(screen.getByText('Already registered.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

test.each([
  ['Ada Ek', { name: 'Ada Ek' }],
  ['ada@example.org', { name: 'Ada Ek', email: 'ada@example.org' }],
])('a walk-in starts from the failed search "%s"', async (text, expected) => {
  const { listBodies } = await openAsOrganizer(
    'OrganizerParticipants',
    undefined,
    { 'GET /organizer/participants': { items: [], nextCursor: null } },
  );
  fireEvent.changeText(screen.getByLabelText(/^Name, e-mail/), text);
  await advanceTime(1000);
  await pressButton('Add walk-in');
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada Ek');
  await pressButton('Save');

  expect(listBodies('POST /organizer/participants')).toMatchObject([expected]);
});

test('a speaker who is not registered is added from the picker', async () => {
  const speaker = createSample('Participant', { name: 'Ada Ek' });
  const { listBodies } = await openAsOrganizer(
    'OrganizerSessionEditor',
    undefined,
    {
      'GET /organizer/participants': { items: [], nextCursor: null },
      'POST /organizer/participants': speaker,
    },
  );
  await pressButton('Add a speaker');
  fireEvent.changeText(screen.getByLabelText(/^Name, e-mail/), 'Ada Ek');

  await pressButton('Add “Ada Ek”');

  expect(listBodies('POST /organizer/participants')).toMatchObject([
    { name: 'Ada Ek', role: 'speaker' },
  ]);
  expect(screen.getByLabelText('Remove Ada Ek')).toBeOnTheScreen();
});

test('a programme search leads to matches on the other day', async () => {
  const session = createSample('Session', { title: 'Sleep lab', day: 2 });
  await openAsOrganizer('OrganizerProgramme', undefined, {
    'GET /sessions': [session],
  });
  fireEvent.changeText(screen.getByLabelText(/^Title, room/), 'sleep');

  await pressButton('See matches on day 2');

  expect(screen.getByText('Sleep lab')).toBeOnTheScreen();
});

test('an error on a list item shows beside its field', async () => {
  await openAsOrganizer('OrganizerEvent', undefined, {
    'PUT /organizer/event': createErrorResponse(422, 'invalid_input', {
      fields: { 'meetingPoints.0': ['Length must be between 1 and 60.'] },
    }),
  });
  fireEvent.changeText(
    screen.getByLabelText('Support e-mail'),
    'help@example.org',
  );

  await pressButton('Save');

  expect(screen.getByText(/between 1 and 60/)).toBeOnTheScreen();
});

test('moving a category saves the whole order', async () => {
  const categories = ['Sleep', 'Fitness'].map(name => ({ id: name, name }));
  const { listBodies } = await openAsOrganizer(
    'OrganizerCategories',
    undefined,
    { 'GET /categories': categories },
  );

  await pressButton('Move Fitness up');

  expect(listBodies('PUT /organizer/category-order')).toEqual([
    { categoryIds: ['Fitness', 'Sleep'] },
  ]);
});

test('closing the category sheet asks before dropping a typed name', async () => {
  await openAsOrganizer('OrganizerCategories');
  await pressButton('Add a category');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sleep');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sleep');
});

test('a participant who deleted their account offers a way back', async () => {
  await openAsOrganizer(
    'OrganizerParticipant',
    { userId: SAMPLE_ID },
    {
      'GET /organizer/participants/{user_id}': createErrorResponse(
        404,
        'not_found',
      ),
    },
  );

  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test('a failed badge export can be retried', async () => {
  const { listBodies } = await openAsOrganizer(
    'OrganizerParticipant',
    { userId: SAMPLE_ID },
    {
      'GET /organizer/badge-exports/{export_id}': createSample('BadgeExport', {
        status: 'failed',
      }),
    },
  );

  await pressButton('Print badge');
  await pressButton('Retry');

  expect(listBodies('POST /organizer/badge-exports')).toEqual([
    { userId: SAMPLE_ID },
    { userId: SAMPLE_ID },
  ]);
});

test('the participant list requests the page after the cursor', async () => {
  const createPage = (name, nextCursor) => ({
    items: [createSample('Participant', { id: name, name })],
    nextCursor,
  });

  await openAsOrganizer('OrganizerParticipants', undefined, {
    'GET /organizer/participants': ({ query }) =>
      query.cursor === 'Ada'
        ? createPage('Zoe', null)
        : createPage('Ada', 'Ada'),
  });
  await advanceTime();

  expect(screen.getByText('Ada')).toBeOnTheScreen();
  expect(screen.getByText('Zoe')).toBeOnTheScreen();
});
