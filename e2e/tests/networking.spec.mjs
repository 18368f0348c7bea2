import { expect, LOGINS, test } from '../support/fixtures.mjs';

const getSlot = (phone, time) =>
  phone.getByRole('radio', new RegExp(`^${time}`));

function getMeetingRow(phone, otherPhone) {
  return phone.getButton(new RegExp(`^${otherPhone.account.user.name}`)).last();
}

async function openRequestForm(phone, userId) {
  await phone.openScreen('MeetingRequest', { userId });
  await phone.getText('You are both free').waitFor();
}

test(
  'onboarding with two sought categories leads to matches with reasons',
  { tag: '@acceptance-02' },
  async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.signInWithCode(LOGINS.newAttendee);
    await phone.pressButton('Continue');
    const seekGroup = phone.getByRole('group', 'I’m looking for');
    await seekGroup.getByRole('checkbox', { name: 'Wearables' }).click();
    await seekGroup.getByRole('checkbox', { name: 'Investment' }).click();
    await phone.pressButton('Continue');
    await phone.getByRole('switch', 'I accept the code of conduct').click();
    await phone.pressButton('Finish');
    await expect(phone.getByRole('tab', 'Home')).toHaveAttribute(
      'aria-selected',
      'true',
    );

    await phone.openTab('Networking');

    await expect(phone.getButton(/^Jonas Weber.*7 match$/)).toBeVisible();
    await expect(
      phone.getText('Offers Wearables and Investment, you seek both'),
    ).toBeVisible();
  },
);

test(
  'an accepted request shows in both lists and leaves both sets of free slots',
  { tag: '@acceptance-07' },
  async ({ openPhone, server }) => {
    const requester = await openPhone(LOGINS.secondAttendee);
    const invitee = await openPhone(LOGINS.exhibitor);
    await invitee.openScreen('MyMeetings');
    await requester.openTab('Networking');
    await requester.getByRole('tab', 'Directory').click();
    await requester.getField('Search name, job or company').fill('jonas webr');
    await requester.pressButton(/^Jonas Weber/);
    await requester.pressButton('Request meeting');
    await getSlot(requester, '13:00').click();
    await requester.getByRole('radio', 'Stand B4').click();
    await requester.getField('Note').fill('About your home test pilot');
    await requester.pressButton('Request Fri 13:00');
    await expect(getMeetingRow(requester, invitee)).toContainText('Pending');
    await expect(invitee.getText('About your home test pilot')).toBeVisible();

    await invitee.pressButton('Accept the request from Dr Priya Nair');

    await expect(getMeetingRow(invitee, requester)).toContainText('Accepted');
    await expect(getMeetingRow(requester, invitee)).toContainText('Accepted');
    const thirdPerson = await server.findUser('Henrik Berg');
    for (const phone of [requester, invitee]) {
      await openRequestForm(phone, thirdPerson.id);
      await expect(getSlot(phone, '13:30')).toBeVisible();
      await expect(getSlot(phone, '13:00')).toHaveCount(0);
    }
  },
);

test('a slot taken meanwhile is explained, and the note stays', async ({
  openPhone,
  server,
}) => {
  const invitee = await server.signIn(LOGINS.exhibitor);
  const competitor = await server.signIn(LOGINS.organizer);
  const phone = await openPhone(LOGINS.secondAttendee);
  await openRequestForm(phone, invitee.user.id);
  await getSlot(phone, '13:00').click();
  await phone.getField('Note').fill('About your pilot');
  // The socket's first catch-up must not remove the slot before the request is sent.
  await phone.stallRequests('/people/*/meeting-options');
  const meeting = await competitor.call('POST /meetings', {
    inviteeId: invitee.user.id,
    start: '2027-05-14T13:00+02:00',
    place: 'Lounge',
  });
  await invitee.call(`POST /meetings/${meeting.id}/accept`);

  await phone.pressButton('Request Fri 13:00');

  await expect(phone.getText(/has just booked another meeting/)).toBeVisible();
  await expect(phone.getField('Note')).toHaveValue('About your pilot');
});

test('accepting a meeting that clashes names the session first', async ({
  openPhone,
  server,
}) => {
  const requester = await server.signIn(LOGINS.secondAttendee);
  const session = await server.findSession('Who pays for prevention?');
  const phone = await openPhone(LOGINS.attendee);
  await requester.call('POST /meetings', {
    inviteeId: phone.account.user.id,
    start: session.start,
    place: 'Lounge',
  });
  await phone.openScreen('MyMeetings');
  await phone.getText(/overlaps “Who pays for prevention\?”/).waitFor();

  await phone.pressButton('Accept the request from Dr Priya Nair');

  await expect(phone.page.getByRole('dialog')).toContainText(session.title);
  await phone.confirmDialog('Accept anyway');
  await expect(phone.getButton(/^Dr Priya Nair.*Accepted$/)).toBeVisible();
});
