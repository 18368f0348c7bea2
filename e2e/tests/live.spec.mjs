import { expect, LOGINS, test } from '../support/fixtures.mjs';

const LIVE_TITLE = 'What biological age tests really measure';

test(
  'rating opens at the start and is stored once',
  { tag: '@acceptance-05' },
  async ({ openPhone, server }) => {
    const { id: sessionId } = await server.findSession(
      'Who pays for prevention?',
    );
    const phone = await openPhone(LOGINS.attendee);
    await phone.openScreen('SessionDetail', { sessionId });
    await expect(phone.getText('Opens at 11:30')).toBeVisible();
    await expect(phone.getByRole('radio', '4 stars')).toHaveCount(0);

    await server.setTime('11:31');
    await phone.restart();
    await phone.openScreen('SessionDetail', { sessionId });
    await phone.getByRole('radio', '4 stars').click();
    await phone.getField('Comment (optional)').fill('A lively panel');
    await phone.pressButton('Send rating');
    await phone.pressButton(/Your rating/);
    await phone.getByRole('radio', '5 stars').click();
    await phone.pressButton('Update rating');

    await expect(phone.getByRole('img', '5 stars')).toBeVisible();
    expect(await phone.account.call('GET /me/ratings')).toMatchObject([
      { sessionId, stars: 5, comment: 'A lively panel' },
    ]);
  },
);

test(
  'a second vote is rejected and the first choice stays',
  { tag: '@acceptance-06' },
  async ({ openPhone }) => {
    const phone = await openPhone(LOGINS.attendee);
    const secondPhone = await openPhone(LOGINS.attendee);
    for (const device of [phone, secondPhone]) {
      await device.pressButton(/Which test would you order first/);
    }

    await phone.getByRole('radio', 'Blood panel').click();
    await phone.pressButton('Vote');
    await expect(phone.getText('62 votes')).toBeVisible();
    await secondPhone.getByRole('radio', 'Epigenetic clock').click();
    await secondPhone.pressButton('Vote');

    await expect(
      secondPhone.getText('You have already voted in this poll.'),
    ).toBeVisible();
    await expect(
      secondPhone.page.getByLabel('Blood panel, 23%, your vote'),
    ).toBeVisible();
    await expect(secondPhone.getText('62 votes')).toBeVisible();
  },
);

test('an organizer writes, opens and closes a poll while people vote', async ({
  openPhone,
  server,
}) => {
  const attendee = await openPhone(LOGINS.attendee);
  const organizer = await openPhone(LOGINS.organizer);
  await organizer.openScreen('OrganizerPolls');
  await organizer.pressButton('New poll');
  await organizer.getField('Question').fill('Tea or coffee?');
  await organizer.getField('Option 1').fill('Tea');
  await organizer.getField('Option 2').fill('Coffee');
  await organizer.pressButton('Save draft');
  await organizer.pressButton('Open poll: Tea or coffee?');
  await organizer.confirmDialog('Open poll');

  await attendee.pressButton(/Tea or coffee/);
  await attendee.getByRole('radio', 'Tea').click();
  await attendee.setOnline(false);
  await attendee.pressButton('Vote');
  await expect(attendee.getText('You are offline')).toBeVisible();
  await attendee.setOnline(true);
  await attendee.pressButton('Vote');
  await expect(attendee.getText('1 vote')).toBeVisible();

  const { call } = await server.signIn(LOGINS.secondAttendee);
  const [{ id, options }] = await call('GET /polls/open');
  await call(`POST /polls/${id}/vote`, { optionId: options[1].id });
  await expect(attendee.getText('2 votes')).toBeVisible();
  await expect(organizer.getText('2 votes')).toBeVisible();

  await organizer.pressButton('Close poll: Tea or coffee?');
  await organizer.confirmDialog('Close poll');
  await expect(attendee.getText('Closed')).toBeVisible();
});

test('an anonymous question reaches the speaker, who hides it', async ({
  openPhone,
  server,
}) => {
  const { id: sessionId } = await server.findSession(
    'Design a biomarker study',
  );
  const attendee = await openPhone(LOGINS.attendee);
  const speaker = await openPhone(LOGINS.speaker);
  for (const phone of [attendee, speaker]) {
    await phone.openScreen('Questions', { sessionId });
    await phone.getText('No questions yet').waitFor();
  }

  await attendee.getByRole('switch', 'Ask anonymously').click();
  await attendee.getField('Ask a question').fill('How many samples?');
  await attendee.pressButton('Send');
  await expect(speaker.getText('Anonymous · now')).toBeVisible();
  await expect(attendee.getField('Ask a question')).toHaveValue('');

  await speaker.getByRole('checkbox', /How many samples/).click();
  await expect(
    attendee.getByRole('checkbox', /1 upvote: How many/),
  ).toBeDisabled();

  await speaker.pressButton('Hide');
  await speaker.confirmDialog('Hide');
  await expect(attendee.getText('No questions yet')).toBeVisible();
});

test('a question asked during a disconnect appears after it', async ({
  openPhone,
  server,
}) => {
  const { id: sessionId } = await server.findSession(LIVE_TITLE);
  const { call } = await server.signIn(LOGINS.secondAttendee);
  const askQuestion = text =>
    call(`POST /sessions/${sessionId}/questions`, { text });
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('Questions', { sessionId });
  await phone.getText('Will the slides be shared?').waitFor();

  await phone.setOnline(false);
  await askQuestion('Asked while offline?');
  await phone.setOnline(true);
  await expect(phone.getText('Asked while offline?')).toBeVisible();

  await askQuestion('Asked after the reconnect?');
  await expect(phone.getText('Asked after the reconnect?')).toBeVisible();
});
