import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openScreen,
  pressButton,
  renderApp,
} from '../../support/renderApp';
import { createSample } from '../../support/samples';

const EDITORS = [
  {
    operation: 'POST /organizer/sessions',
    label: 'Title',
    openEditor: () => openScreen('OrganizerSessionEditor'),
  },
  {
    operation: 'POST /organizer/participants',
    label: 'Name',
    openEditor: () => openScreen('OrganizerParticipantEditor'),
  },
  {
    operation: 'POST /organizer/categories',
    label: 'Name',
    async openEditor() {
      await openScreen('OrganizerCategories');
      await pressButton('Add a category');
    },
  },
  {
    operation: 'POST /organizer/exhibitors',
    label: 'Company name',
    openEditor: () => openScreen('ExhibitorEditor'),
  },
  {
    operation: 'POST /organizer/polls',
    label: 'Question',
    async openEditor() {
      await openScreen('PollEditor');
      fireEvent.changeText(screen.getByLabelText('Option 1'), 'Yes');
      fireEvent.changeText(screen.getByLabelText('Option 2'), 'No');
    },
  },
];

function dropResponse() {
  throw new Error('Network Error');
}

async function saveText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressButton(/^Save/);
}

test.each(EDITORS)(
  'an edited retry of $operation repeats the id',
  async ({ operation, label, openEditor }) => {
    const { requests } = await renderApp({
      user: { role: 'organizer' },
      responses: { [operation]: dropResponse },
    });
    await openEditor();

    await saveText(label, 'First');
    await saveText(label, 'Edited');

    const ids = requests
      .filter(request => request.operation === operation)
      .map(request => request.body.id);
    expect(ids).toEqual([expect.any(String), ids[0]]);
  },
);

test('a session whose response was lost does not clash with itself', async () => {
  const sessions = [];
  const { socket } = await renderApp({
    user: { role: 'organizer' },
    responses: {
      'GET /sessions': () => [...sessions],
      'POST /organizer/sessions': ({ body }) => {
        if (sessions.length > 0) {
          return sessions[0];
        }
        sessions.push(createSample('Session', body));
        return dropResponse();
      },
    },
  });
  await openScreen('OrganizerSessionEditor');
  fireEvent.changeText(screen.getByLabelText('Room'), 'Lab 2');
  await saveText('Title', 'Sleep');
  act(() => socket.emit('list:changed', { name: 'sessions' }));
  await advanceTime(2000);

  await pressButton('Save');

  expect(screen.getByText('Session saved')).toBeOnTheScreen();
});
