import { LOGINS, test } from '../support/fixtures.mjs';
import { chooseImportFile } from '../support/imports.mjs';

const PARTICIPANTS = `Name,E-mail,Job title,Company,Role,Status
Amélie Fournier,amelie.fournier@example.org,Geriatrician,Clinique du Parc,Speaker,Paid
Kwame Mensah,kwame.mensah@example.org,Physiotherapist,Move Well,,Paid
Maximiliane von Hohenberg-Wittgenstein,m.hohenberg-wittgenstein@example.org,Head of Preventive Cardiology,University Hospital of the Upper Rhine,,Paid
Abena Mensah,kwame.mensah@example.org,Nurse,Move Well,,Paid
Radek Novotný,radek.novotny@example.org,,,,Refunded
Sigrid Haugen,sigrid.haugen at example,,,,Paid
Maya Lind,${LOGINS.attendee},,,,Paid`;

async function openImport(openPhone, kind) {
  const phone = await openPhone(LOGINS.organizer);
  await phone.openScreen('Import', { kind });
  await phone.getButton('Choose a file').waitFor();
  return phone;
}

test('participants', async ({ openPhone }) => {
  const phone = await openImport(openPhone, 'participants');
  await phone.captureScreen('imports-file-empty');
  await phone.captureWithLargeText('imports-file');

  await chooseImportFile(phone, 'Registrations May.csv', PARTICIPANTS);
  await phone.getText('Kwame Mensah').waitFor();
  await phone.captureScreen('imports-preview-add');
  await phone.captureWithLargeText('imports-preview');

  await phone.getByRole('radio', 'Skip 3').click();
  await phone.getText('Abena Mensah').waitFor();
  await phone.captureScreen('imports-preview-skip');

  await phone.pressButton('Import 3 people');
  await phone.getText('Import complete').waitFor();
  await phone.captureScreen('imports-result');
  await phone.captureWithLargeText('imports-result');

  await phone.pressButton('Done');
  await phone.openScreen('Import', { kind: 'participants' });
  await chooseImportFile(phone, 'Registrations May.csv', PARTICIPANTS);
  await phone.getText('Abena Mensah').waitFor();
  await phone.captureScreen('imports-preview-empty');

  await phone.failRequests('/organizer/imports/*/rows*');
  await phone.getByRole('radio', /^No change/).click();
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('imports-preview-error');

  await phone.setOnline(false);
  await phone.getButton('Retry').last().click();
  await phone.captureScreen('imports-preview-offline');
});

test('column matching', async ({ openPhone }) => {
  const phone = await openImport(openPhone, 'participants');
  await chooseImportFile(
    phone,
    'guests.csv',
    'Name;Contact;Company\nKwame Mensah;kwame@example.org;Move Well',
  );
  await phone.getText('Needed').waitFor();
  await phone.captureScreen('imports-columns-missing');

  await phone.pressButton(/^E-mail/);
  await phone.captureScreen('imports-columns-sheet');
});

test('a programme that costs a seat', async ({ openPhone, server }) => {
  const { call } = await server.signIn(LOGINS.organizer);
  const workshops = (await call('GET /sessions')).filter(
    session => session.type === 'workshop' && session.day === 2,
  );
  const [first, last] = [workshops[0], workshops.at(-1)];
  await call(`POST /sessions/${first.id}/reservation`);
  await call(`POST /sessions/${last.id}/reservation`);
  const phone = await openImport(openPhone, 'programme');

  await chooseImportFile(
    phone,
    'programme.csv',
    `Title,Start,End,Room\n"${first.title}",${last.start},${last.end},Garden Room`,
  );
  await phone.getText(/^Would lose their seat/).waitFor();
  await phone.captureScreen('imports-preview-seats');

  await phone.pressButton('Import 1 session');
  await phone.captureScreen('imports-preview-confirmation');

  await phone.stallRequests('/organizer/imports/*');
  await phone.confirmDialog('Release and import');
  await phone.getText(/^Importing…/).waitFor();
  await phone.captureScreen('imports-importing');
});

test('refused, offline and loading', async ({ openPhone }) => {
  const phone = await openImport(openPhone, 'programme');
  await phone.setOnline(false);
  await phone.captureScreen('imports-file-offline');
  await phone.setOnline(true);

  await chooseImportFile(phone, 'schedule.json', '{"talks": []}');
  await phone.getText(/^That is not a schedule/).waitFor();
  await phone.captureScreen('imports-file-error');

  await phone.stallRequests('/organizer/imports/*');
  await chooseImportFile(phone, 'programme.csv', 'Title,Start\nYoga,10:00');
  await phone.getText('Reading your file…').waitFor();
  await phone.captureScreen('imports-reading');

  await phone.setOnline(false);
  await phone.captureScreen('imports-reading-offline');
});
