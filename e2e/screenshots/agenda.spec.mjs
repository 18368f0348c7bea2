import { randomUUID } from 'node:crypto';

import { LOGINS, test } from '../support/fixtures.mjs';

const LIVE = 'What biological age tests really measure';
const LONG_TITLE =
  'Multi-omic biomarkers of biological ageing in primary care: reproducibility, responsiveness to intervention, cost, and what to tell the patient who brings their own results';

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
  await phone.captureWithLargeText('agenda-list');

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
  await captureSession(phone, LIVE, 'agenda-session-live');

  const { id: userId } = await server.findUser('Prof. Ines Duarte');
  await phone.openScreen('SpeakerProfile', { userId });
  await phone.captureScreen('agenda-speaker');
  await phone.openScreen('MyWorkshops');
  await phone.captureScreen('agenda-workshops');
  await phone.openScreen('MySchedule');
  await phone.captureScreen('agenda-schedule');
  await phone.captureWithLargeText('agenda-schedule');
});

test('changed sessions and long text', async ({ openPhone, server }) => {
  await server.updateSession(await server.findSession(LIVE), {
    title: LONG_TITLE,
    room: 'Alexander von Humboldt Auditorium',
  });
  const cancelled = await server.findSession('Who pays for prevention?');
  await server.updateSession(cancelled, { status: 'cancelled' });
  const phone = await openPhone(LOGINS.attendee);
  await phone.getText(LONG_TITLE).waitFor();
  await phone.captureScreen('home-long-text');
  await phone.captureWithLargeText('home');
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-list-long-text');
  await captureSession(phone, LONG_TITLE, 'agenda-session-long-text');
  await phone.captureWithLargeText('agenda-session');
  await captureSession(phone, cancelled.title, 'agenda-session-cancelled');
  await phone.openScreen('MySchedule');
  await phone.captureScreen('agenda-schedule-changed');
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
});

test('loading', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: device => device.stallRequests('/sessions'),
  });
  await phone.getText('Good morning, Maya').waitFor();
  await phone.captureScreen('home-loading');
  await phone.openTab('Agenda');
  await phone.captureScreen('agenda-list-loading');
});

test('error', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: device => device.failRequests('/sessions'),
  });
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('home-error');
  await phone.openTab('Agenda');
  await phone.getText('That didn’t load').last().waitFor();
  await phone.captureScreen('agenda-list-error');
});
