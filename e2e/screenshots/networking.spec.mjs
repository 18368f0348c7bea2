import { LOGINS, test } from '../support/fixtures.mjs';
import { getUserParams, LONG_PROFILE } from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

async function openScreenFor(phone, screenName, personName) {
  await phone.openScreen(
    screenName,
    await getUserParams(phone.server, personName),
  );
}

test('matches and directory', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Networking');
  await phone.getText('Jonas Weber').waitFor();
  await phone.captureScreen('networking-matches');

  await phone.getByRole('tab', 'Directory').click();
  await phone.getText(/^\d+ people$/).waitFor();
  await phone.captureScreen('networking-directory');

  await phone.getField('Search name, job or company').fill('muler');
  await phone.captureScreen('networking-directory-search');

  await phone.getField('Search name, job or company').fill('xxyyzz');
  await phone.captureScreen('networking-directory-no-results');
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

test('nobody else', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.respondWithEmptyList('/matches');
  await phone.respondWithEmptyList('/directory');
  await phone.openTab('Networking');
  await phone.getText('No suggestions yet').waitFor();
  await phone.captureScreen('networking-matches-empty');
  await phone.pressButton('Browse the directory');
  await phone.getText('Nobody else is here yet').waitFor();
  await phone.captureScreen('networking-directory-empty');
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
  await phone.captureScreen('networking-profile-long-text');

  await openScreenFor(phone, 'Profile', 'Noah Fischer');
  await phone.getText('Profile not available').waitFor();
  await phone.captureScreen('networking-profile-private');

  await openScreenFor(phone, 'MeetingRequest', 'Noah Fischer');
  await phone.getByRole('progressbar', 'Loading').waitFor({ state: 'hidden' });
  await phone.captureScreen('networking-request-denied');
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
  await phone.captureScreen('networking-matches-long-text');

  await phone.getByRole('tab', 'Directory').click();
  await phone.getField('Search name, job or company').fill('maximiliana');
  await phone.captureScreen('networking-directory-long-text');

  await phone.openScreen('MyMeetings');
  await phone.getText(LONG_PROFILE.name).last().scrollIntoViewIfNeeded();
  await phone.captureScreen('networking-meetings-long-text');
});

test('meeting request', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openScreenFor(phone, 'MeetingRequest', 'Jonas Weber');
  await phone.getByRole('radio', /^13:00/).click();
  await phone.captureScreen('networking-request');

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

testScreenStates(LOGINS.attendee, [
  { name: 'networking-matches', tab: 'Networking', path: '/matches' },
  {
    name: 'networking-directory',
    tab: 'Networking',
    path: '/directory',
    prepare: phone => phone.getByRole('tab', 'Directory').click(),
  },
  {
    name: 'networking-profile',
    route: 'Profile',
    path: '/people/*',
    getParams: server => getUserParams(server, 'Jonas Weber'),
  },
  {
    name: 'networking-request',
    route: 'MeetingRequest',
    path: '/people/*/meeting-options',
    getParams: server => getUserParams(server, 'Jonas Weber'),
  },
  { name: 'networking-meetings', route: 'MyMeetings', path: '/meetings' },
]);
