import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';

import { completeOnboarding, fillEventDetails } from '../support/editing.mjs';
import { resetToFirstOrganizer } from '../support/emptyEvent.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { chooseImportFile } from '../support/imports.mjs';

const ORGANIZER_EMAIL = 'rosa@example.org';
const ATTENDEE_EMAIL = 'lucja@example.org';
const STAFF_EMAIL = 'jonas@example.org';
const PROGRAMME_CSV = `Date,Start,End,Title,Room
2027-05-14,11:00,12:00,Sleep and ageing,Main Stage
`;
const PARTICIPANTS_CSV = `Name,Email,Company
Łucja Wójcik,${ATTENDEE_EMAIL},Kraków Clinic
Jonas Weber,${STAFF_EMAIL},Helix Labs
`;

/** Imports `csv` from the overview's set-up card. */
async function importFile(phone, csv) {
  await phone.pressButton('Import a file');
  await chooseImportFile(phone, 'list.csv', csv);
  await phone.getButton(/^Import \d/).click();
  await phone.getText('Import complete').waitFor();
  await phone.pressButton('Done');
}

/** Rasterizes the first page of `pdf` and returns the text of the QR code on it. */
function decodeQrCode(pdf) {
  const graymap = execFileSync('pdftoppm', ['-gray', '-singlefile', '-'], {
    input: pdf,
    maxBuffer: 2 ** 24,
  });
  const [, width, height] = graymap
    .toString('latin1', 0, 20)
    .split(/\s/)
    .map(Number);
  const luminances = graymap.subarray(-width * height);
  const pixels = Uint8ClampedArray.from(
    { length: luminances.length * 4 },
    (_value, index) => luminances[Math.floor(index / 4)],
  );
  return jsQR(pixels, width, height).data;
}

async function signInForTheFirstTime(openPhone, email) {
  const phone = await openPhone();
  await phone.signInWithCode(email);
  await completeOnboarding(phone);
  return phone;
}

/** Creates a stand whose only staff member is `STAFF_EMAIL`. */
async function createStand(server) {
  const { call } = await server.signIn(ORGANIZER_EMAIL);
  const staff = await server.findUser('Jonas Weber');
  await call('POST /organizer/exhibitors', {
    name: 'Helix Labs',
    staffIds: [staff.id],
  });
}

test('from an empty database to a scanned badge', async ({
  server,
  openPhone,
}) => {
  test.slow();
  await resetToFirstOrganizer(server, ORGANIZER_EMAIL);
  const desk = await signInForTheFirstTime(openPhone, ORGANIZER_EMAIL);

  await test.step('the organizer is led through the set-up', async () => {
    await fillEventDetails(desk);
    await desk.pressButton('Save and continue');
    await expect(desk.getText('Add the programme')).toBeVisible();
    await importFile(desk, PROGRAMME_CSV);
    await expect(desk.getText('Add the participants')).toBeVisible();
    await importFile(desk, PARTICIPANTS_CSV);
    await expect(desk.getText('Add the participants')).toBeHidden();
  });

  await test.step('an imported attendee sees the programme', async () => {
    const phone = await signInForTheFirstTime(openPhone, ATTENDEE_EMAIL);
    await phone.openTab('Agenda');
    await expect(phone.getText('Sleep and ageing').last()).toBeVisible();
  });

  const badge = await test.step('the desk prints her badge', async () => {
    await desk.pressButton('Participants and badges');
    await desk.getButton(/Łucja Wójcik/).click();
    await desk.pressButton('Print badge');
    await expect(desk.getText('1 badge is ready')).toBeVisible();
    return desk.waitForSharedFile(() => desk.pressButton('Print or share'));
  });

  await test.step('an exhibitor scans the printed code', async () => {
    await createStand(server);
    const phone = await openPhone(STAFF_EMAIL);
    await completeOnboarding(phone);
    await phone.openScreen('LeadScanner');
    await phone.scanCode(decodeQrCode(badge.content));

    await expect(phone.getText('Łucja Wójcik')).toBeVisible();
    expect(await phone.account.call('GET /leads')).toEqual([
      expect.objectContaining({ source: 'badge' }),
    ]);
  });
});
