import { fillDateTime, openOrganizerScreen } from '../support/editing.mjs';
import { expect, LOGINS, test } from '../support/fixtures.mjs';

const SEARCH_LABEL = 'Name, e-mail, company or code';

test('a move into another workshop names those affected before saving', async ({
  server,
  openPhone,
}) => {
  const moved = await server.findSession('Measure your VO2 max');
  const kept = await server.findSession('Build a home sleep study');
  const attendee = await server.signIn(LOGINS.attendee);
  await attendee.call(`POST /sessions/${kept.id}/reservation`);
  const phone = await openOrganizerScreen(openPhone, 'OrganizerSessionEditor', {
    sessionId: moved.id,
  });

  await fillDateTime(phone, 'Starts', '14:30');
  await phone.pressButton('Save');

  await expect(phone.page.getByRole('dialog')).toContainText('Dr Maya Lind');
  expect((await server.findSession(moved.title)).start).toBe(moved.start);

  await phone.getButton(/^Move and release/).click();

  await expect(phone.getField('Title')).toBeHidden();
  const { reservedSessionIds } = await attendee.call('GET /me/schedule');
  expect(reservedSessionIds).toEqual([kept.id]);
  await expect
    .poll(() => server.call(`GET /dev/mail?email=${LOGINS.attendee}`))
    .toEqual([
      expect.objectContaining({
        body: expect.stringContaining('you keep that seat'),
      }),
    ]);
});

test('a seat released on the roster goes to the waitlist', async ({
  server,
  openPhone,
}) => {
  const { id: sessionId } = await server.findSession(
    'Cooking for muscle and bone',
  );
  const attendee = await server.signIn(LOGINS.attendee);
  await attendee.call(`PUT /sessions/${sessionId}/waitlist`);
  const phone = await openOrganizerScreen(openPhone, 'OrganizerRoster', {
    sessionId,
  });

  await phone
    .getButton(/^Release the seat/)
    .first()
    .click();
  await phone.confirmDialog('Release seat');

  await expect(phone.getText('12 of 12 seats taken · 0 waiting')).toBeVisible();
  const { reservedSessionIds } = await attendee.call('GET /me/schedule');
  expect(reservedSessionIds).toContain(sessionId);
});

test('a session added by mistake can be deleted', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'OrganizerProgramme');
  await phone.pressButton('Add a session');
  await phone.getField('Title').fill('Morning run');
  await phone.pressButton('Save');

  await phone.getButton(/Morning run/).click();
  await phone.pressButton('Delete session');
  await phone.confirmDialog('Delete');

  await expect(phone.getButton('Add a session')).toBeVisible();
  await expect(phone.getButton(/Morning run/)).toBeHidden();
});

test('a walk-in is found without accents and can sign in', async ({
  openPhone,
}) => {
  const desk = await openOrganizerScreen(openPhone, 'OrganizerParticipants');
  await desk.pressButton('Add walk-in');
  await desk.getField('Name').fill('Łucja Wójcik');
  await desk.getField('E-mail').fill('walk-in@example.org');
  await desk.pressButton('Save');
  await desk.getText('Badge code').waitFor();
  await desk.pressButton('Back');

  await desk.getField(SEARCH_LABEL).fill('lucja wojcik');
  const phone = await openPhone();
  await phone.signInWithCode('walk-in@example.org');

  await expect(desk.getText('walk-in@example.org')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('Łucja Wójcik');
});

test('a suspension signs the participant out at once', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  const desk = await openOrganizerScreen(openPhone, 'OrganizerParticipant', {
    userId: phone.account.user.id,
  });

  await desk.pressButton('Suspend');
  await desk.confirmDialog('Suspend');

  await expect(desk.getButton('Lift suspension')).toBeVisible();
  await expect(phone.getButton('Send me a code')).toBeVisible();
});

test('a session saved again after a lost response exists once', async ({
  openPhone,
  server,
}) => {
  const phone = await openOrganizerScreen(openPhone, 'OrganizerSessionEditor');
  await phone.page.route(
    `${server.url}/organizer/sessions`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.getField('Title').fill('Retry, first');
  await phone.pressButton('Save');
  await phone.getText(/^We can’t reach the summit/).waitFor();
  expect(await server.findSession('Retry, first')).toBeDefined();

  await phone.getField('Title').fill('Retry, second');
  await phone.pressButton('Save');
  await phone.getText('Session saved').waitFor();

  const titles = (await phone.account.call('GET /sessions')).map(
    ({ title }) => title,
  );
  expect(titles.filter(title => title.startsWith('Retry'))).toEqual([
    'Retry, second',
  ]);
});
