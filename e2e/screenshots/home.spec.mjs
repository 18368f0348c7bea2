import { LOGINS, test } from '../support/fixtures.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const MOMENTS = [
  { name: 'now', time: ['10:42', 1], text: 'Happening now' },
  { name: 'next', time: ['11:05', 1], text: 'Coming up' },
  { name: 'before', time: ['10:00', -2], text: 'In 3 days' },
  { name: 'between', time: ['20:00', 1], text: 'Day 1 is done' },
  { name: 'after', time: ['19:00', 2], text: 'That’s a wrap' },
];

for (const { name, time, text } of MOMENTS) {
  test(`home ${name}`, async ({ openPhone, server }) => {
    await server.setTime(...time);
    const phone = await openPhone(LOGINS.attendee);
    await phone.getText(text).waitFor();
    await phone.captureScreen(`home-${name}`);
  });
}

for (const role of ['speaker', 'exhibitor', 'organizer']) {
  test(`home for the ${role}`, async ({ openPhone }) => {
    const phone = await openPhone(LOGINS[role]);
    await phone.getText('Happening now').waitFor();
    await phone.captureScreen(`home-${role}`);
  });
}

testScreenStates(LOGINS.attendee, [
  { name: 'home', tab: 'Home', path: '/sessions' },
]);
