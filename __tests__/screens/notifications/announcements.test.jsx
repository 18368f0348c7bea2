import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';

const SEND_OPERATION = 'POST /organizer/announcements';
const AUDIENCES = [
  { role: null, recipientCount: 5000 },
  { role: 'speaker', recipientCount: 40 },
  { role: 'exhibitor', recipientCount: 0 },
];

async function writeDraft(responses) {
  const { requests } = await renderApp({
    user: { role: 'organizer' },
    responses: {
      'GET /organizer/announcements/audiences': AUDIENCES,
      ...responses,
    },
  });
  await openScreen('NewAnnouncement');
  fireEvent.changeText(screen.getByLabelText('Headline'), 'Sound check');
  fireEvent.changeText(screen.getByLabelText('Message'), 'At 13:00');
  return () =>
    requests
      .filter(({ operation }) => operation === SEND_OPERATION)
      .map(({ body }) => body);
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
}

test('sends to the chosen role after showing its recipient count', async () => {
  const listSentDrafts = await writeDraft();

  fireEvent.press(screen.getByRole('radio', { name: 'Speakers' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Also send by e-mail' }));
  await pressButtons('Send to 40 people', 'Send');

  expect(listSentDrafts()).toEqual([
    {
      id: expect.any(String),
      role: 'speaker',
      title: 'Sound check',
      body: 'At 13:00',
      sendEmail: true,
    },
  ]);
});

test('cancelling the confirmation sends nothing', async () => {
  const listSentDrafts = await writeDraft();

  await pressButtons('Send to 5,000 people', 'Cancel');

  expect(listSentDrafts()).toEqual([]);
});

test('an empty audience disables sending', async () => {
  await writeDraft();

  fireEvent.press(screen.getByRole('radio', { name: 'Exhibitors' }));

  expect(screen.getByLabelText('Nobody is in this group')).toBeDisabled();
});

test('a retry after a failure repeats the draft under the same id', async () => {
  const listSentDrafts = await writeDraft({
    [SEND_OPERATION]: createErrorResponse(503, 'service_unavailable'),
  });

  await pressButtons(/^Send to/, 'Send', /^Send to/, 'Send');

  const [firstDraft, secondDraft] = listSentDrafts();
  expect(secondDraft).toEqual({ ...firstDraft, title: 'Sound check' });
});
