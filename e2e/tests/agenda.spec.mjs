import { expect, LOGINS, test } from '../support/fixtures.mjs';

const UNSTARRED = 'Walking speed as a vital sign';

// The time rail's start and end, which no other slot shares.
const CURRENT_SLOT_TIMES = /^10:15\s*11:00$/;

async function openAgenda(openPhone) {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Agenda');
  await phone.getText(UNSTARRED).waitFor();
  return phone;
}

test('the agenda opens at the current slot, in event time', async ({
  openPhone,
}) => {
  const phone = await openAgenda(openPhone);

  await expect(phone.getText(CURRENT_SLOT_TIMES).last()).toBeInViewport();
  await expect(phone.getText('Welcome to Health Summit')).not.toBeInViewport();
});

test('pressing the open tab returns to the current slot', async ({
  openPhone,
}) => {
  const phone = await openAgenda(openPhone);
  const currentSlot = phone.getText(CURRENT_SLOT_TIMES).last();
  await currentSlot.hover();
  await phone.page.mouse.wheel(0, -2000);
  await expect(phone.getText('Welcome to Health Summit')).toBeInViewport();

  await phone.openTab('Agenda');

  await expect(currentSlot).toBeInViewport();
  await expect(phone.getText('Welcome to Health Summit')).not.toBeInViewport();
});

test('the stage filter hides other stages', async ({ openPhone }) => {
  const phone = await openAgenda(openPhone);

  await phone.pressButton('Stage');
  await phone.getByRole('radio', 'Lab 1').click();

  await expect(phone.getText('Build a home sleep study')).toBeVisible();
  await expect(phone.getText(UNSTARRED)).toBeHidden();
});

test('a search finds a speaker’s sessions on both days', async ({
  openPhone,
}) => {
  const phone = await openAgenda(openPhone);

  await phone.pressButton('Search');
  await phone.getField('Search sessions and speakers').fill('okafor');

  await expect(phone.getText('Reading a CGM trace')).toBeVisible();
  await expect(phone.getText('Weight-loss drugs and muscle')).toBeVisible();
});

test('a star set offline survives a cold start and syncs later', async ({
  openPhone,
  server,
}) => {
  const session = await server.findSession(UNSTARRED);
  const phone = await openAgenda(openPhone);
  await phone.setOnline(false);
  await phone.pressButton(`Add to my schedule: ${UNSTARRED}`);
  await phone.waitUntilCached(`"${session.id}":true`);

  await phone.restart();
  await phone.openTab('Agenda');
  await expect(
    phone.getButton(`Remove from my schedule: ${UNSTARRED}`),
  ).toBeVisible();
  await phone.setOnline(true);

  await expect
    .poll(async () => (await phone.account.call('GET /me/schedule')).items)
    .toContainEqual(expect.objectContaining({ sessionId: session.id }));
});

test('a captive portal’s page neither signs out nor replaces the cache', async ({
  openPhone,
  server,
}) => {
  const phone = await openAgenda(openPhone);
  await phone.waitUntilCached(UNSTARRED);
  await phone.page.route(`${server.url}/**`, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi login</h1>' }),
  );

  await phone.restart();
  await phone.openTab('Agenda');

  await expect(phone.getText('Weak connection').last()).toBeVisible();
  await expect(phone.getText(UNSTARRED)).toBeVisible();
});

test('a slow call shows progress, times out and offers retry', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: device => device.stallRequests('/sessions'),
  });
  await phone.getText('Good morning, Maya').waitFor();
  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();

  await phone.getText(/This is taking too long/).waitFor({ timeout: 30000 });
  await phone.page.unroute(`${server.url}/sessions`);
  await phone.getButton('Retry').last().click();

  await expect(phone.getText('Happening now')).toBeVisible();
});
