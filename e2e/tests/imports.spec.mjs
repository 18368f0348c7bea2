import { expect, LOGINS, test } from '../support/fixtures.mjs';
import { chooseImportFile } from '../support/imports.mjs';

test('a person imported through a hand-matched column can sign in', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.organizer);
  await phone.openScreen('Import', { kind: 'participants' });
  await chooseImportFile(
    phone,
    'guests.csv',
    'Name;Contact\nKwame Mensah;kwame@example.org\n',
  );

  await phone.pressButton(/^E-mail/);
  await phone.getByRole('radio', /^Contact/).click();
  await phone.pressButton('Import 1 person');

  await expect(phone.getText('Import complete')).toBeVisible();
  const { user } = await server.signIn('kwame@example.org');
  expect(user.name).toBe('Kwame Mensah');
});

test('a session that a second file moves is updated', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  for (const time of ['16:00-16:30', '17:00-17:30']) {
    await phone.openScreen('Import', { kind: 'programme' });
    await chooseImportFile(
      phone,
      'programme.csv',
      `Title,Day,Time\nStaying steady,2,${time}\n`,
    );
    await phone.pressButton('Import 1 session');
    await phone.pressButton('Done');
  }

  const sessions = await phone.account.call('GET /sessions');
  const starts = sessions
    .filter(session => session.title === 'Staying steady')
    .map(session => session.start);
  expect(starts).toEqual(['2027-05-15T15:00:00+00:00']);
});
