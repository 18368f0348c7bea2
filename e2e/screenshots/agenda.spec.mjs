import { randomUUID } from 'node:crypto';

import { LOGINS, test } from '../support/fixtures.mjs';
import {
  getLiveSessionParams,
  getUserParams,
  LIVE_TITLE,
  LONG_PROFILE,
  LONG_TITLE,
} from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

async function captureSession(phone, title, name) {
  const session = await phone.server.findSession(title);
  await phone.openScreen('SessionDetail', { sessionId: session.id });
  await phone.getText('About').waitFor();
  await phone.captureScreen(name);
}

test('agenda', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Agenda');
  await phone.getText('Coffee break · Expo hall').waitFor();
  await phone.captureScreen('agenda-list');

  await phone.pressButton('Track');
  await phone.captureScreen('agenda-filter');
  await phone.getByRole('radio', 'All').click();

  await phone.pressButton('Search');
  await phone.getField('Search sessions and speakers').fill('sleep');
  await phone.captureScreen('agenda-search');
  await phone.getField('Search sessions and speakers').fill('astronomy');
  await phone.captureScreen('agenda-search-empty');

  await phone.pressButton('Close search');
  await phone.setOnline(false);
  await phone.captureScreen('agenda-list-offline');
  await phone.openTab('Home');
  await phone.captureScreen('home-offline');
});

test('sessions', async ({ openPhone, server }) => {
  const phone = await openPhone(LOGINS.attendee);
  await captureSession(phone, 'Reading a CGM trace', 'agenda-session-workshop');
  await captureSession(
    phone,
    'Cooking for muscle and bone',
    'agenda-session-full',
  );
  await phone.pressButton('Join the waitlist');
  await phone.getText(/in line$/).waitFor();
  await phone.captureScreen('agenda-session-waitlist');
  await phone.captureWithLargeText('agenda-session-waitlist');
  await captureSession(
    phone,
    'Measure your VO2 max',
    'agenda-session-reserved',
  );
  await phone.pressButton('Cancel my seat');
  await phone.captureScreen('agenda-session-cancel');
  await phone.confirmDialog('Keep my seat');
  await captureSession(phone, LIVE_TITLE, 'agenda-session-live');

  const { id: userId } = await server.findUser('Prof. Ines Duarte');
  await phone.openScreen('SpeakerProfile', { userId });
  await phone.captureScreen('agenda-speaker');
  await phone.openScreen('MyWorkshops');
  await phone.captureScreen('agenda-workshops');
  await phone.openScreen('MySchedule');
  await phone.captureScreen('agenda-schedule');
});

test('changed sessions and long text', async ({ openPhone, server }) => {
  await server.updateSession(await server.findSession(LIVE_TITLE), {
    title: LONG_TITLE,
    room: 'Alexander von Humboldt Auditorium',
  });
  const speaker = await server.signIn(LOGINS.speaker);
  await speaker.call('PATCH /me', LONG_PROFILE);
  const cancelled = await server.findSession('Who pays for prevention?');
  await server.updateSession(cancelled, { status: 'cancelled' });
  const phone = await openPhone(LOGINS.attendee);
  await phone.getText(LONG_TITLE).waitFor();
  await phone.captureScreen('home-long-text');
  await phone.captureWithLargeText('home-long-text');
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-list-long-text');
  await captureSession(phone, LONG_TITLE, 'agenda-session-long-text');
  await phone.captureWithLargeText('agenda-session-long-text');
  await captureSession(phone, cancelled.title, 'agenda-session-cancelled');
  await phone.openScreen('MySchedule');
  await phone.captureScreen('agenda-schedule-changed');
  await phone.openScreen('SpeakerProfile', { userId: speaker.user.id });
  await phone.captureScreen('agenda-speaker-long-text');
});

test('a speaker’s own sessions', async ({ openPhone, server }) => {
  await server.setTime('10:50', 2);
  const phone = await openPhone(LOGINS.speaker);
  await phone.openTab('Agenda');
  await phone.getByRole('checkbox', 'My schedule').click();
  await phone.captureScreen('agenda-list-speaker');
  await captureSession(
    phone,
    'Design a biomarker study',
    'agenda-session-speaker',
  );
  await phone.setOnline(false);
  await phone.captureScreen('agenda-session-offline');
});

test('no programme', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.secondAttendee, {
    beforeLoad: newPhone => newPhone.respondWithEmptyList('/sessions'),
  });
  await phone.getText('Welcome to Health Summit').waitFor();
  await phone.captureScreen('home-empty');
  await phone.openTab('Agenda');
  await phone.getText('The programme is on its way').waitFor();
  await phone.captureScreen('agenda-list-no-programme');
});

test('empty schedule', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.secondExhibitor);
  await phone.openTab('Agenda');
  await phone.getByRole('tab', 'Day 2 · Sat 15').click();
  await phone.getByRole('checkbox', 'My schedule').click();
  await phone.captureScreen('agenda-list-empty');
  await phone.openScreen('MyWorkshops');
  await phone.captureScreen('agenda-workshops-empty');
  await phone.openScreen('MySchedule');
  await phone.getByRole('tab', 'Day 2 · Sat 15').last().click();
  await phone.captureScreen('agenda-schedule-empty');
  await phone.openScreen('SessionDetail', { sessionId: randomUUID() });
  await phone.captureScreen('agenda-session-missing');
  await phone.openScreen('SpeakerProfile', { userId: randomUUID() });
  await phone.captureScreen('agenda-speaker-missing');
});

testScreenStates(LOGINS.attendee, [
  { name: 'agenda-list', tab: 'Agenda', path: '/sessions' },
  { name: 'agenda-schedule', route: 'MySchedule', path: '/me/schedule' },
  { name: 'agenda-workshops', route: 'MyWorkshops', path: '/me/schedule' },
  {
    name: 'agenda-session',
    route: 'SessionDetail',
    path: '/sessions',
    getParams: getLiveSessionParams,
  },
  {
    name: 'agenda-speaker',
    route: 'SpeakerProfile',
    path: '/sessions',
    getParams: server => getUserParams(server, 'Prof. Ines Duarte'),
  },
]);
