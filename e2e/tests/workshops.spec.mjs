import { expect, LOGINS, test } from '../support/fixtures.mjs';

const ONE_SEAT_LEFT = 'Build a home sleep study';
const FULL = 'Cooking for muscle and bone';
const RESERVED = 'Measure your VO2 max';

async function openSession(phone, title) {
  const session = await phone.server.findSession(title);
  await phone.openScreen('SessionDetail', { sessionId: session.id });
  return session;
}

test(
  'of two users who reserve the last seat at once, one is confirmed and the other sees Full',
  { tag: '@acceptance-03' },
  async ({ openPhone }) => {
    const phones = [
      await openPhone(LOGINS.attendee),
      await openPhone(LOGINS.secondAttendee),
    ];
    for (const phone of phones) {
      await openSession(phone, ONE_SEAT_LEFT);
      await expect(phone.getText('9 of 10 taken')).toBeVisible();
    }

    await Promise.all(phones.map(phone => phone.pressButton('Reserve a seat')));

    const outcomes = await Promise.all(
      phones.map(phone =>
        phone.getButton(/^(Full|Cancel my seat)$/).getAttribute('aria-label'),
      ),
    );
    expect([...outcomes].sort()).toEqual(['Cancel my seat', 'Full']);
    await expect(
      phones[outcomes.indexOf('Full')].getButton('Full'),
    ).toBeDisabled();
  },
);

test(
  'cancelling frees the seat and removes the booking from My workshops',
  { tag: '@acceptance-04' },
  async ({ openPhone }) => {
    const phone = await openPhone(LOGINS.attendee);
    await phone.openScreen('MyWorkshops');
    await phone.getText(RESERVED).last().click();
    await expect(phone.getText('8 seats left')).toBeVisible();

    await phone.pressButton('Cancel my seat');
    await phone.confirmDialog('Cancel my seat');

    await expect(phone.getText('9 seats left')).toBeVisible();
    await phone.pressButton('Back');
    await expect(phone.getText('No seats reserved')).toBeVisible();
  },
);

test('reserving offline says so', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await openSession(phone, ONE_SEAT_LEFT);
  await phone.getButton('Reserve a seat').waitFor();
  await phone.setOnline(false);

  await phone.pressButton('Reserve a seat');

  await expect(phone.getText('You are offline')).toBeVisible();
});

test('reserving over a starred session says what it overlaps', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await openSession(phone, ONE_SEAT_LEFT);

  await phone.pressButton('Reserve a seat');

  await expect(
    phone.getText('Seat reserved. It overlaps “Sleep as preventive medicine”.'),
  ).toBeVisible();
});

test('the first user on the waitlist gets a freed seat', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  const session = await openSession(phone, FULL);
  await phone.pressButton('Join the waitlist');
  await expect(phone.getText('You are number 1 in line')).toBeVisible();

  await server.updateSession(session, { capacity: session.capacity + 1 });

  await expect(phone.getButton('Cancel my seat')).toBeVisible();
});
