import { randomUUID } from 'node:crypto';

import {
  completeOnboarding,
  fillDateTime,
  fillEventDetails,
  openOrganizerScreen,
} from '../support/editing.mjs';
import { resetToFirstOrganizer } from '../support/emptyEvent.mjs';
import { LOGINS, test } from '../support/fixtures.mjs';
import {
  getUserParams,
  LONG_PROFILE,
  LONG_TITLE,
} from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const LONG_NAME = LONG_PROFILE.name;

async function findWorkshopParams(server) {
  const { id } = await server.findSession('Measure your VO2 max');
  return { sessionId: id };
}

const findParticipantParams = server => getUserParams(server, 'Dr Maya Lind');

/** Captures `name`-offline, with the content that the screen has loaded. */
async function captureOffline(phone, name) {
  await phone.setOnline(false);
  await phone.captureScreen(`${name}-offline`);
  await phone.setOnline(true);
}

async function waitUntilToastHides(phone, message) {
  await phone.getText(message).waitFor();
  await phone.getText(message).waitFor({ state: 'hidden' });
}

test('first run', async ({ server, openPhone }) => {
  test.slow();
  await resetToFirstOrganizer(server, LOGINS.organizer);
  const phone = await openPhone(LOGINS.organizer);
  await completeOnboarding(phone);
  await phone.getField('Event name').waitFor();
  await phone.captureScreen('organizer-setup-event');
  await phone.captureWithLargeText('organizer-setup-event');
  await phone.pressButton('Save and continue');
  await phone.captureScreen('organizer-setup-invalid');
  await phone
    .getText('Please check what you entered.')
    .waitFor({ state: 'hidden' });

  await fillEventDetails(phone);
  await phone.pressButton('Save and continue');
  await phone.getText('Add the programme').waitFor();
  await phone.captureScreen('organizer-setup-programme');
  await phone.captureWithLargeText('organizer-setup-programme');

  await phone.openScreen('OrganizerProgramme');
  await phone.captureScreen('organizer-programme-empty');
  await phone.openScreen('OrganizerCategories');
  await phone.captureScreen('organizer-categories-empty');

  await phone.account.call('POST /organizer/sessions', {
    title: 'Welcome',
    type: 'talk',
    start: '2027-05-14T09:00+02:00',
    end: '2027-05-14T09:30+02:00',
  });
  await phone.openScreen('Organizer');
  await phone.getText('Add the participants').waitFor();
  await phone.captureScreen('organizer-setup-participants');
});

test('overview, event details and categories', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'Organizer');
  await phone.getText(/\d sessions/).waitFor();
  await phone.captureScreen('organizer-overview');
  await phone.captureWithLargeText('organizer-overview');
  await captureOffline(phone, 'organizer-overview');

  await phone.pressButton('Event details');
  await phone.captureScreen('organizer-event');
  await phone.captureWithLargeText('organizer-event');
  await captureOffline(phone, 'organizer-event');
  await phone.getButton(/^Time zone,/).click();
  await phone.getField('Search for a city').fill('lo');
  await phone.captureScreen('organizer-event-zones');
  await phone.getField('Search for a city').fill('london');
  await phone.pressButton('Europe/London');
  await phone.pressButton('Save');
  await phone.getText('Move the whole event?').waitFor();
  await phone.captureScreen('organizer-event-move');
  await phone.confirmDialog('Keep editing');

  await phone.getField('Map coordinates').fill('Berlin');
  await phone.pressButton('Save');
  await waitUntilToastHides(phone, 'Please check what you entered.');
  await phone.getField('Meeting points').scrollIntoViewIfNeeded();
  await phone.captureScreen('organizer-event-invalid');

  const [{ id }] = await phone.account.call('GET /categories');
  await phone.account.call(`PATCH /organizer/categories/${id}`, {
    name: 'Cardiometabolic diagnostics and imaging',
  });
  await phone.openScreen('OrganizerCategories');
  await phone.getButton(/^Edit Cardiometabolic/).waitFor();
  await phone.captureScreen('organizer-categories');
  await phone.captureWithLargeText('organizer-categories');
  await captureOffline(phone, 'organizer-categories');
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
  await captureOffline(phone, 'organizer-programme');

  await phone.getButton(/Multi-omic biomarkers/).click();
  await phone.captureScreen('organizer-session-long');
  await captureOffline(phone, 'organizer-session');
  await phone.getButton(/^Seats and waitlist/).click();
  await phone.getText('No seats reserved yet').waitFor();
  await phone.captureScreen('organizer-roster-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.getField('Title, room or speaker').fill('screening for falls');
  await phone.getButton('See matches on day 2').waitFor();
  await phone.captureScreen('organizer-programme-no-match');

  await phone.pressButton('Add a session');
  await phone.captureScreen('organizer-session-new');
  await phone.getByRole('radio', 'Main Stage').click();
  await phone.pressButton('Add a speaker');
  await phone.getText('Search to find more people.').waitFor();
  await phone.captureScreen('organizer-session-picker');
  await phone.getField('Name, e-mail, company or code').fill('Ada Okoye');
  await phone.getText(/^Nobody found/).waitFor();
  await phone.captureScreen('organizer-session-picker-empty');
  await phone.getField('Name, e-mail, company or code').fill('rosa silva');
  await phone.getButton(/rosa\.silva@/).click();
  await phone.getText(/also speaks at/).scrollIntoViewIfNeeded();
  await phone.captureScreen('organizer-session-clashes');

  await phone.pressButton('Save');
  await phone.captureScreen('organizer-session-invalid');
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
  await captureOffline(phone, 'organizer-roster');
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
});

test('a full workshop, and a deleted one', async ({ server, openPhone }) => {
  const { call } = await server.signIn(LOGINS.organizer);
  const { id: sessionId } = await call('POST /organizer/sessions', {
    title: LONG_TITLE,
    type: 'workshop',
    capacity: 1,
    start: '2027-05-15T19:00+02:00',
    end: '2027-05-15T20:00+02:00',
  });
  await call(`POST /sessions/${sessionId}/reservation`);
  const attendee = await server.signIn(LOGINS.attendee);
  await attendee.call('PATCH /me', { name: LONG_NAME });
  await attendee.call(`PUT /sessions/${sessionId}/waitlist`);
  const phone = await openOrganizerScreen(openPhone, 'OrganizerRoster', {
    sessionId,
  });
  await phone.getText(LONG_NAME).waitFor();
  await phone.captureScreen('organizer-roster-long');
  await phone.captureWithLargeText('organizer-roster-long');

  await phone.openScreen('OrganizerSessionEditor', { sessionId: randomUUID() });
  await phone.captureScreen('organizer-session-missing');

  await phone.openScreen('OrganizerParticipant', { userId: randomUUID() });
  await phone.getText('This can’t be opened').waitFor();
  await phone.captureScreen('organizer-participant-missing');
});

test('registration desk', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'OrganizerParticipants');
  await phone.getText('Signed in').first().waitFor();
  await phone.captureScreen('organizer-participants');
  await captureOffline(phone, 'organizer-participants');
  await phone.getField('Name, e-mail, company or code').fill('nobody at all');
  await phone.getText('Nobody found').waitFor();
  await phone.captureScreen('organizer-participants-empty');

  await phone.pressButton('Add walk-in');
  await phone.getField('Name').fill(LONG_NAME);
  await phone
    .getField('E-mail')
    .fill('maximiliana.wolkenstein@university-hospital.example.org');
  await phone.getField('Company').fill('University Hospital');
  await phone.captureScreen('organizer-participant-new');
  await phone.pressButton('Save');
  await waitUntilToastHides(phone, 'Registration saved');
  await phone.captureScreen('organizer-participant');
  await captureOffline(phone, 'organizer-participant');

  await phone.pressButton('Suspend');
  await phone.captureScreen('organizer-participant-suspend');
  await phone.confirmDialog('Suspend');
  await waitUntilToastHides(phone, 'Participant suspended');
  await phone.captureScreen('organizer-participant-suspended');

  await phone.pressButton('Edit name and role');
  await captureOffline(phone, 'organizer-participant-editor');
  await phone.getField('E-mail').fill(LOGINS.attendee);
  await phone.pressButton('Save');
  await phone.getText('Already registered.').waitFor();
  await phone.captureScreen('organizer-participant-editor-invalid');
  await phone.pressButton('Back');
  await phone.confirmDialog('Discard');

  await phone.account.call('POST /organizer/participants', {
    name: 'ليلى حسن',
  });
  await phone.pressButton('Back');
  await phone.getField('Name, e-mail, company or code').fill('wolkenstein');
  await phone.getText(LONG_NAME).waitFor();
  await phone.getText(/^Another participant/).waitFor({ state: 'hidden' });
  await phone.captureScreen('organizer-participants-long');

  await phone.pressButton('All badges');
  await phone.getText(/badges are ready/).waitFor();
  await phone.captureScreen('organizer-badges-ready');
  await phone.captureWithLargeText('organizer-badges-ready');
});

test('overview and badges without an answer', async ({ openPhone }) => {
  const phone = await openOrganizerScreen(openPhone, 'Organizer', undefined, {
    beforeLoad: newPhone => newPhone.stallRequests('/organizer/overview'),
  });
  await phone.captureScreen('organizer-overview-loading');

  await phone.failRequests('/organizer/overview');
  await phone.getButton('Retry').waitFor();
  await phone.captureScreen('organizer-overview-error');

  await phone.stallRequests('/organizer/badge-exports');
  await phone.pressButton('Participants and badges');
  await phone.pressButton('All badges');
  await phone.captureScreen('organizer-badges-loading');

  await phone.failRequests('/organizer/badge-exports');
  await phone.getText(/^We can’t reach the summit/).waitFor();
  await phone.captureScreen('organizer-badges-error');

  await phone.setOnline(false);
  await phone.confirmDialog('Retry');
  await phone.captureScreen('organizer-badges-offline');
});

testScreenStates(LOGINS.organizer, [
  {
    name: 'organizer-programme',
    route: 'OrganizerProgramme',
    path: '/sessions',
  },
  {
    name: 'organizer-session',
    route: 'OrganizerSessionEditor',
    path: '/sessions',
    getParams: findWorkshopParams,
  },
  {
    name: 'organizer-roster',
    route: 'OrganizerRoster',
    path: '/organizer/sessions/*/roster',
    getParams: findWorkshopParams,
  },
  {
    name: 'organizer-participants',
    route: 'OrganizerParticipants',
    path: '/organizer/participants*',
  },
  {
    name: 'organizer-participant',
    route: 'OrganizerParticipant',
    path: '/organizer/participants/*',
    getParams: findParticipantParams,
  },
  {
    name: 'organizer-participant-editor',
    route: 'OrganizerParticipantEditor',
    path: '/organizer/participants/*',
    getParams: findParticipantParams,
  },
]);
