import { expect, LOGINS, test } from '../support/fixtures.mjs';
import {
  getLiveSessionParams,
  LIVE_TITLE,
  LONG_TITLE,
} from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const LONG_TEXT =
  'If two laboratories give the same patient biological ages that are eleven years apart, which result should a family doctor discuss, and what should the advice be?';
const ORGANIZER_LISTS = [
  {
    name: 'live-organizer-polls',
    route: 'OrganizerPolls',
    path: '/organizer/polls',
  },
  {
    name: 'live-organizer-ratings',
    route: 'OrganizerRatings',
    path: '/organizer/ratings',
  },
  {
    name: 'live-organizer-questions',
    route: 'OrganizerQuestions',
    path: '/organizer/questions*',
  },
];

async function getOpenPollParams(server) {
  const { call } = await server.signIn(LOGINS.attendee);
  const [poll] = await call('GET /polls/open');
  return { pollId: poll.id };
}

async function openSessionScreen(phone, name, title = LIVE_TITLE) {
  const { id } = await phone.server.findSession(title);
  await phone.openScreen(name, { sessionId: id });
}

test('Q&A', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openSessionScreen(phone, 'Questions');
  await phone.getByRole('radio', 'Epigenetic clock').click();
  await phone.captureScreen('live-questions-unvoted');

  await phone.pressButton('Vote');
  await phone.getByRole('checkbox', /How much do results vary/).click();
  await phone.getText('62 votes').waitFor();
  await phone.captureScreen('live-questions');
  await phone.captureWithLargeText('live-questions-voted');

  await phone.getByRole('switch', 'Ask anonymously').click();
  await phone.getField('Ask a question').fill(LONG_TEXT);
  await phone.setOnline(false);
  await phone.pressButton('Send');
  await phone.captureScreen('live-questions-offline');
});

test('Q&A without content', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openSessionScreen(phone, 'SessionPolls', 'Reading a CGM trace');
  await phone.getText('No polls yet').waitFor();
  await phone.captureScreen('live-polls-empty');

  await openSessionScreen(phone, 'Questions', 'Reading a CGM trace');
  await phone.getText('No questions yet').waitFor();
  await phone.captureScreen('live-questions-empty');
});

test('poll with long text', async ({ openPhone, server }) => {
  const { call } = await server.signIn(LOGINS.organizer);
  const { id } = await call('POST /organizer/polls', {
    question: LONG_TEXT,
    options: [{ label: LONG_TEXT.slice(0, 100) }, { label: 'Neither' }],
  });
  await call(`PUT /organizer/polls/${id}/status`, { status: 'open' });
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('Poll', { pollId: id });
  await phone.getByRole('radio', /^If two/).click();
  await phone.pressButton('Vote');
  await phone.getText('1 vote').waitFor();
  await phone.captureScreen('live-poll-long-text');

  await call(`DELETE /organizer/polls/${id}`);
  await phone.getText('This poll was removed').waitFor();
  await phone.captureScreen('live-poll-removed');
});

test('rating', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openSessionScreen(phone, 'SessionDetail', 'Reading a CGM trace');
  await phone.getText('Opens at 11:30').scrollIntoViewIfNeeded();
  await phone.captureScreen('live-rating-not-started');

  await openSessionScreen(phone, 'SessionDetail');
  await phone.getByRole('radio', '4 stars').scrollIntoViewIfNeeded();
  await phone.captureScreen('live-rating-open');

  await phone.getByRole('radio', '4 stars').click();
  await phone.getField('Comment (optional)').fill(LONG_TEXT);
  await phone.captureScreen('live-rating-dialog');
  await phone.captureWithLargeText('live-rating-dialog');

  await phone.getButton('Close').last().click();
  await phone.captureScreen('live-rating-discard');
  await phone.confirmDialog('Keep editing');
  await phone.pressButton('Send rating');
  await phone.getText('Your rating').waitFor();
  await phone.captureScreen('live-rating-saved');
});

test('speaker', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.speaker);
  await phone.openScreen('MySessions');
  await phone.getText('28 ratings').waitFor();
  await phone.captureScreen('live-my-sessions');

  await phone.pressButton(new RegExp(LIVE_TITLE));
  await phone.getText('4 questions').waitFor();
  await phone.captureScreen('live-feedback');

  await phone.pressButton(/Q&A/);
  await phone.getButton('Mark answered').first().waitFor();
  await phone.captureScreen('live-questions-speaker');

  await openSessionScreen(phone, 'SessionFeedback', 'Design a biomarker study');
  await phone.getText('No ratings yet').waitFor();
  await phone.captureScreen('live-feedback-empty');
});

test('organizer', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  await phone.openScreen('OrganizerRatings');
  await phone.getText('48 ratings').waitFor();
  await phone.captureScreen('live-organizer-ratings');

  await phone.openScreen('OrganizerQuestions');
  await phone.getButton('Restore').waitFor();
  await phone.captureScreen('live-organizer-questions');

  await phone.openScreen('OrganizerPolls');
  await phone.getButton(/^Close poll/).waitFor();
  await phone.captureScreen('live-organizer-polls');

  await phone.pressButton(/^Edit: Which test/);
  await phone.captureScreen('live-poll-editor-frozen');
  await phone.captureWithLargeText('live-poll-editor');

  await phone.pressButton('Back');
  await phone.pressButton('New poll');
  await phone.pressButton('Add an option');
  await phone.getField('Option 1').fill('Yes');
  await phone.getField('Option 2').fill('yes');
  await phone.pressButton('Save draft');
  await phone.captureScreen('live-poll-editor-error');

  await phone.pressButton(/Whole event/);
  await phone.captureScreen('live-poll-editor-session');
});

test('speaker of a session with a long title', async ({
  openPhone,
  server,
}) => {
  const session = await server.findSession(LIVE_TITLE);
  await server.updateSession(session, { title: LONG_TITLE });
  const phone = await openPhone(LOGINS.speaker);
  await phone.openScreen('MySessions');
  await phone.getText('28 ratings').waitFor();
  await phone.captureScreen('live-my-sessions-long-text');

  await phone.openScreen('SessionFeedback', { sessionId: session.id });
  await phone.getText('4 questions').waitFor();
  await phone.captureScreen('live-feedback-long-text');
});

test('empty lists', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  await phone.respondWithEmptyList('/me/sessions');
  await phone.openScreen('MySessions');
  await phone.getText('You have no sessions').waitFor();
  await phone.captureScreen('live-my-sessions-empty');

  for (const { name, route, path } of ORGANIZER_LISTS) {
    await phone.respondWithEmptyList(path);
    await phone.openScreen(route);
    await expect(phone.getByRole('progressbar', 'Loading')).toHaveCount(0);
    await phone.captureScreen(`${name}-empty`);
  }
});

testScreenStates(LOGINS.attendee, [
  {
    name: 'live-questions',
    route: 'Questions',
    path: '/sessions/*/questions',
    getParams: getLiveSessionParams,
  },
  {
    name: 'live-polls',
    route: 'SessionPolls',
    path: '/sessions/*/polls',
    getParams: getLiveSessionParams,
  },
  {
    name: 'live-poll',
    route: 'Poll',
    path: '/polls/*',
    getParams: getOpenPollParams,
  },
]);

testScreenStates(LOGINS.speaker, [
  { name: 'live-my-sessions', route: 'MySessions', path: '/me/sessions' },
  {
    name: 'live-feedback',
    route: 'SessionFeedback',
    path: '/sessions/*/rating-summary',
    getParams: getLiveSessionParams,
  },
]);

testScreenStates(LOGINS.organizer, ORGANIZER_LISTS);
