import { expect, LOGINS, test } from '../support/fixtures.mjs';

const STARRED = 'Sleep as preventive medicine';
const LIVE = 'What biological age tests really measure';

test('My schedule holds stars, seats and meetings in one timeline', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);

  await phone.openScreen('MySchedule');

  await expect(
    phone.getButton(/^14:00.*Sleep as preventive/).last(),
  ).toBeVisible();
  await expect(
    phone.getButton(/^15:30.*VO2 max.*Seat reserved/).last(),
  ).toBeVisible();
  await expect(
    phone.getButton(/Meeting with .*Accepted/).first(),
  ).toBeVisible();
});

test('a clashing star says with what, and My schedule marks it', async ({
  openPhone,
  server,
}) => {
  const session = await server.findSession('Regulating longevity clinics');
  const phone = await openPhone(LOGINS.attendee);
  await phone.getText(LIVE).waitFor();
  await phone.openScreen('SessionDetail', { sessionId: session.id });

  await phone.pressButton('Add to my schedule');

  await expect(phone.getText(`Added. It overlaps “${STARRED}”.`)).toBeVisible();
  await phone.openScreen('MySchedule');
  await expect(phone.getText(`Overlaps “${STARRED}”`).last()).toBeVisible();
});

test('a new room is marked, and announced in the inbox and by e-mail', async ({
  openPhone,
  server,
}) => {
  const notice = 'New room: Lab 1 (was Stage B).';
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('MySchedule');

  await server.updateSession(await server.findSession(STARRED), {
    room: 'Lab 1',
  });

  await expect(phone.getText('New room').last()).toBeVisible();
  await phone.openScreen('Inbox');
  await expect(phone.getText(notice)).toBeVisible();
  await expect
    .poll(() => server.call(`GET /dev/mail?email=${LOGINS.attendee}`))
    .toEqual([expect.objectContaining({ body: notice })]);
});

test('Add to calendar shares the day plan as an .ics file', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('MySchedule');

  const file = await phone.waitForSharedFile(() =>
    phone.pressButton('Add to calendar'),
  );

  expect(file.name).toBe('health-summit.ics');
  expect(file.content.toString()).toContain(
    `SUMMARY:${STARRED}\r\nDTSTART:20270514T120000Z`,
  );
});

test('Home invites a rating once after a planned session ends', async ({
  openPhone,
  server,
}) => {
  await server.setTime('11:05');
  const phone = await openPhone(LOGINS.attendee);
  await expect(phone.getButton(`Rate ${LIVE}`)).toBeVisible();

  await phone.pressButton('Dismiss the rating invitation');
  const { id } = await server.findSession(LIVE);
  await phone.waitUntilCached(`"data":["${id}"]`);
  await phone.restart();

  await expect(phone.getText('Coming up')).toBeVisible();
  await expect(phone.getButton(`Rate ${LIVE}`)).toBeHidden();
});
