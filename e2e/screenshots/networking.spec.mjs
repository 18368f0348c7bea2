import { LOGINS, test } from '../support/fixtures.mjs';

const LONG_PROFILE = {
  name: 'Prof. Maximiliana Wolkenstein-Featherstone',
  title: 'Head of Translational Geroscience and Preventive Cardiology',
  company: 'University Hospital of the Northern Baltic Coastal Region',
};

async function openScreenFor(phone, screenName, personName) {
  const { id } = await phone.server.findUser(personName);
  await phone.openScreen(screenName, { userId: id });
}

test('matches and directory', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Networking');
  await phone.getText('Jonas Weber').waitFor();
  await phone.captureScreen('networking-matches');
  await phone.captureWithLargeText('networking-matches');

  await phone.getByRole('tab', 'Directory').click();
  await phone.getText(/^\d+ people$/).waitFor();
  await phone.captureScreen('networking-directory');

  await phone.getField('Search name, job or company').fill('muler');
  await phone.captureScreen('networking-directory-search');

  await phone.getField('Search name, job or company').fill('xxyyzz');
  await phone.captureScreen('networking-directory-empty');
});

test('matches without an opt-in', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: ({ account }) =>
      account.call('PATCH /me', {
        networkingOptIn: false,
        offerCategoryIds: [],
        seekCategoryIds: [],
      }),
  });
  await phone.openTab('Networking');
  await phone.getText('Pick categories to get suggestions').waitFor();
  await phone.captureScreen('networking-matches-join');
  await openScreenFor(phone, 'Profile', 'Henrik Berg');
  await phone.getText('Edit my profile').waitFor();
  await phone.captureScreen('networking-profile-join');
});

test('matches while loading and after a failure', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.stallRequests('/matches');
  await phone.failRequests('/directory');
  await phone.openTab('Networking');
  await phone.captureScreen('networking-matches-loading');

  await phone.getByRole('tab', 'Directory').click();
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('networking-directory-error');
});

test('profiles', async ({ openPhone, server }) => {
  const speaker = await server.signIn(LOGINS.speaker);
  await speaker.call('PATCH /me', { ...LONG_PROFILE, networkingOptIn: false });
  const phone = await openPhone(LOGINS.attendee);
  await openScreenFor(phone, 'Profile', 'Jonas Weber');
  await phone.getText('About').waitFor();
  await phone.captureScreen('networking-profile');

  await phone.openScreen('Profile', { userId: speaker.user.id });
  await phone.getText(/has not joined networking/).waitFor();
  await phone.captureScreen('networking-profile-long');

  await openScreenFor(phone, 'Profile', 'Noah Fischer');
  await phone.getText('Profile not available').waitFor();
  await phone.captureScreen('networking-profile-private');
});

test('a match with long text and a pending request', async ({
  openPhone,
  server,
}) => {
  const exhibitor = await server.signIn(LOGINS.exhibitor);
  await exhibitor.call('PATCH /me', LONG_PROFILE);
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: ({ account }) =>
      account.call('POST /meetings', {
        inviteeId: exhibitor.user.id,
        start: '2027-05-14T13:00+02:00',
        place: 'Lounge',
      }),
  });
  await phone.openTab('Networking');
  await phone.getText(LONG_PROFILE.name).waitFor();
  await phone.captureScreen('networking-matches-long');
});

test('meeting request', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openScreenFor(phone, 'MeetingRequest', 'Jonas Weber');
  await phone.getByRole('radio', /^13:00/).click();
  await phone.captureScreen('networking-request');
  await phone.captureWithLargeText('networking-request');

  await phone
    .getByRole('radio', /overlaps/)
    .first()
    .click();
  await phone.getField('Note').fill('I’d like to hear about your pilot.');
  await phone.setOnline(false);
  await phone.pressButton(/^Request Fri/);
  await phone.captureScreen('networking-request-offline');
});

test('my meetings', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('MyMeetings');
  await phone.getText('Coming up').waitFor();
  await phone.captureScreen('networking-meetings');

  await phone.getText('Coming up').hover();
  await phone.page.mouse.wheel(0, 2000);
  await phone.captureScreen('networking-meetings-past');

  const emptyPhone = await openPhone(LOGINS.secondAttendee);
  await emptyPhone.openScreen('MyMeetings');
  await emptyPhone.getText('No meetings yet').waitFor();
  await emptyPhone.captureScreen('networking-meetings-empty');
});

test('profile, request and meetings without data', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    async beforeLoad(newPhone) {
      await newPhone.stallRequests('/people/**');
      await newPhone.failRequests('/meetings');
    },
  });
  await openScreenFor(phone, 'Profile', 'Jonas Weber');
  await phone.captureScreen('networking-profile-loading');
  await openScreenFor(phone, 'MeetingRequest', 'Jonas Weber');
  await phone.captureScreen('networking-request-loading');
  await phone.openScreen('MyMeetings');
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('networking-meetings-error');
  await phone.setOnline(false);
  await openScreenFor(phone, 'Profile', 'Henrik Berg');
  await phone.captureScreen('networking-profile-offline');
});
