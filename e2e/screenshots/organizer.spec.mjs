import {
  completeOnboarding,
  fillDateTime,
  fillEventDetails,
  openOrganizerScreen,
} from '../support/editing.mjs';
import { resetToFirstOrganizer } from '../support/emptyEvent.mjs';
import { LOGINS, test } from '../support/fixtures.mjs';

const LONG_NAME = 'Prof. Dr Alexandria Wolfeschlegel-Bergdorff';
const LONG_TITLE =
  'Translating multi-omic biomarkers of biological ageing into everyday primary care: evidence, economics, ethics and lessons from twelve national screening programmes';

test('first run', async ({ server, openPhone }) => {
  test.slow();
  await resetToFirstOrganizer(server, LOGINS.organizer);
  const phone = await openPhone(LOGINS.organizer);
  await completeOnboarding(phone);
  await phone.getField('Event name').waitFor();
  await phone.captureScreen('organizer-setup-event');
  await phone.pressButton('Save and continue');
  await phone.captureScreen('organizer-setup-invalid');

  await fillEventDetails(phone);
  await phone.pressButton('Save and continue');
  await phone.getText('Add the programme').waitFor();
  await phone.captureScreen('organizer-setup-programme');

  await phone.openScreen('OrganizerProgramme');
  await phone.captureScreen('organizer-programme-empty');
  await phone.openScreen('OrganizerCategories');
  await phone.captureScreen('organizer-categories-empty');
});

test('overview, event details and categories', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'Organizer');
  await phone.getText(/\d sessions/).waitFor();
  await phone.captureScreen('organizer-overview');
  await phone.captureWithLargeText('organizer-overview');

  await phone.pressButton('Event details');
  await phone.captureScreen('organizer-event');
  await phone.getButton(/^Time zone,/).click();
  await phone.getField('Search for a city').fill('lo');
  await phone.captureScreen('organizer-event-zones');
  await phone.getField('Search for a city').fill('london');
  await phone.pressButton('Europe/London');
  await phone.pressButton('Save');
  await phone.getText('Move the whole event?').waitFor();
  await phone.captureScreen('organizer-event-move');
  await phone.confirmDialog('Keep editing');

  await phone.openScreen('OrganizerCategories');
  await phone.captureScreen('organizer-categories');
  await phone.pressButton('Edit Sleep');
  await phone.getField('Name').fill('fitness');
  await phone.confirmDialog('Save');
  await phone.getText(/already a category/).waitFor();
  await phone.captureScreen('organizer-categories-edit');
});

test('programme', async ({ server, openPhone }) => {
  const { call } = await server.signIn(LOGINS.organizer);
  await call('POST /organizer/sessions', {
    title: LONG_TITLE,
    type: 'workshop',
    capacity: 20,
    room: 'Main Stage',
    start: '2027-05-14T09:15+02:00',
    end: '2027-05-14T09:30+02:00',
  });
  const phone = await openOrganizerScreen(openPhone, 'OrganizerProgramme');
  await phone.getText('Room clash').first().waitFor();
  await phone.captureScreen('organizer-programme');

  await phone.pressButton('Add a session');
  await phone.captureScreen('organizer-session-new');
  await phone.getByRole('radio', 'Main Stage').click();
  await phone.pressButton('Add a speaker');
  await phone.getText('Search to find more people.').waitFor();
  await phone.captureScreen('organizer-session-picker');
  await phone.getField('Name, e-mail, company or code').fill('rosa silva');
  await phone.getButton(/rosa\.silva@/).click();
  await phone.getText(/also speaks at/).scrollIntoViewIfNeeded();
  await phone.captureScreen('organizer-session-clashes');
});

test('workshop', async ({ server, openPhone }) => {
  const { id: sessionId } = await server.findSession('Measure your VO2 max');
  const other = await server.findSession('Build a home sleep study');
  const attendee = await server.signIn(LOGINS.attendee);
  await attendee.call(`POST /sessions/${other.id}/reservation`);
  const phone = await openOrganizerScreen(openPhone, 'OrganizerSessionEditor', {
    sessionId,
  });
  await phone.getField('Title').waitFor();
  await phone.captureScreen('organizer-session-workshop');

  await phone.getButton(/^Seats and waitlist/).click();
  await phone.getText('Dr Maya Lind').waitFor();
  await phone.captureScreen('organizer-roster');
  await phone.pressButton('Back');

  await fillDateTime(phone, 'Starts', '14:30');
  await phone.pressButton('Save');
  await phone.getText(/another workshop at that time/).waitFor();
  await phone.captureScreen('organizer-session-overlap');
  await phone.confirmDialog('Keep editing');

  await phone.pressButton('Cancel session');
  await phone.confirmDialog('Cancel session');
  await phone.getButton('Reinstate session').scrollIntoViewIfNeeded();
  await phone.captureScreen('organizer-session-cancelled');
  await phone.getButton(/^Seats and waitlist/).click();
  await phone.getText('No seats reserved yet').waitFor();
  await phone.captureScreen('organizer-roster-empty');
});

test('registration desk', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'OrganizerParticipants');
  await phone.getText('Signed in').first().waitFor();
  await phone.captureScreen('organizer-participants');
  await phone.getField('Name, e-mail, company or code').fill('nobody at all');
  await phone.getText('Nobody found').waitFor();
  await phone.captureScreen('organizer-participants-empty');

  await phone.pressButton('Add walk-in');
  await phone.getField('Name').fill(LONG_NAME);
  await phone
    .getField('E-mail')
    .fill('alexandria.wolfeschlegel@university-hospital.example.org');
  await phone.getField('Company').fill('University Hospital');
  await phone.captureScreen('organizer-participant-new');
  await phone.pressButton('Save');
  await phone.getText('Badge code').waitFor();
  await phone.captureScreen('organizer-participant');

  await phone.account.call('POST /organizer/participants', {
    name: 'ليلى حسن',
  });
  await phone.pressButton('Back');
  await phone.pressButton('All badges');
  await phone.getText(/badges are ready/).waitFor();
  await phone.captureScreen('organizer-badges-ready');
});

test('loading, error and offline', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'Organizer', undefined, {
    beforeLoad: newPhone => newPhone.failRequests('/organizer/overview'),
  });
  await phone.getButton('Retry').waitFor();
  await phone.captureScreen('organizer-overview-error');

  await phone.stallRequests('/organizer/participants*');
  await phone.stallRequests('/organizer/badge-exports');
  await phone.pressButton('Participants and badges');
  await phone.pressButton('All badges');
  await phone.captureScreen('organizer-badges-loading');

  await phone.setOnline(false);
  await phone.pressButton('Close');
  await phone.getByRole('radio', 'Speaker').click();
  await phone.captureScreen('organizer-participants-offline');
});
