import { LOGINS, test } from '../support/fixtures.mjs';
import { openLeads, scanWithNote, UNKNOWN_CODE } from '../support/leads.mjs';

const LONG_PROFILE = {
  name: 'Prof. Maximiliana Featherstonehaugh-Łęcka',
  title:
    'Deputy Director of Preventive Cardiometabolic Medicine and Healthy Ageing',
  company: 'Northern European University Hospitals Research Partnership',
};

test('QR card', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('MyQrCard');
  await phone.getText('Glucora').waitFor();
  await phone.captureScreen('leads-card');

  await phone.pressButton('Withdraw from Glucora');
  await phone.captureScreen('leads-card-withdraw');

  await phone.confirmDialog('Withdraw');
  await phone.getByRole('switch', /Share my e-mail/).click();
  await phone.captureScreen('leads-card-withdrawn');
});

test('QR card with long text and no holders', async ({ openPhone, server }) => {
  await (await server.signIn(LOGINS.speaker)).call('PATCH /me', LONG_PROFILE);
  const phone = await openPhone(LOGINS.speaker);
  await phone.openScreen('MyQrCard');
  await phone.getText('No exhibitor has your contact').waitFor();
  await phone.captureScreen('leads-card-empty');
});

test('scanner', async ({ openPhone, server }) => {
  const { badgeCode } = await server.findUser('Dr Maya Lind');
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.pressButton('Scan');
  await phone.captureScreen('leads-scanner');

  await phone.scanCode(`app:${badgeCode}`);
  await phone.getByRole('radio', 'Hot').click();
  await phone.getByRole('checkbox', 'Pilot').last().click();
  await phone
    .getField('Note')
    .fill('Runs 4 clinics. Wants a pilot quote for 200 patients by June.');
  await phone.captureScreen('leads-scanner-sheet');
  await phone.captureWithLargeText('leads-scanner-sheet');

  await phone.pressButton('Save and scan next');
  await phone.scanCode(UNKNOWN_CODE);
  await phone.getText('Badge not recognised').waitFor();
  await phone.captureScreen('leads-scanner-unknown');

  await phone.pressButton('Scan again');
  await phone.pressButton('Type the code');
  await phone.getField('Badge code').fill('K7M40');
  await phone.pressButton('Add lead');
  await phone.captureScreen('leads-scanner-manual');
});

test('scanner without permission', async ({ openPhone }) => {
  const device = { deniedPermissions: ['camera'] };
  const phone = await openPhone(LOGINS.exhibitor, { device });
  await phone.openScreen('LeadScanner');
  await phone.getText('The camera is turned off').waitFor();
  await phone.captureScreen('leads-scanner-denied');
});

test('list and detail', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.captureScreen('leads-list');
  await phone.captureWithLargeText('leads-list');

  await phone.pressButton(/Dr Priya Nair/);
  await phone.captureScreen('leads-detail');

  await phone.pressButton('Back');
  await phone.getField('Search 12 leads').fill('zebra');
  await phone.captureScreen('leads-list-no-match');
});

test('list and detail with long text', async ({ openPhone, server }) => {
  const person = await server.signIn(LOGINS.secondAttendee);
  await person.call('PATCH /me', LONG_PROFILE);
  const phone = await openPhone(LOGINS.exhibitor);
  await phone.openScreen('Leads');
  await phone.getText(LONG_PROFILE.name).waitFor();
  await phone.captureScreen('leads-list-long');

  await phone.pressButton(/Maximiliana/);
  await phone.pressButton('Add a tag');
  await phone.captureScreen('leads-detail-long');

  const leads = await phone.account.call('GET /leads');
  const { id } = leads.find(lead => lead.userId === person.user.id);
  await phone.account.call(`DELETE /leads/${id}`);
  await phone.getText('This lead was deleted').scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-detail-deleted');
});

test('offline queue', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.setOnline(false);
  await scanWithNote(phone, UNKNOWN_CODE, 'Ask about the June pilot');
  await phone.captureScreen('leads-scanner-offline');

  await phone.pressButton('Save lead');
  await phone.getText(/Saved on this phone. It will/).waitFor();
  await phone
    .getText(/Saved on this phone. It will/)
    .waitFor({ state: 'hidden' });
  await phone.captureScreen('leads-list-offline');

  await phone.setOnline(true);
  await phone.getText('Badge not recognised').waitFor();
  await phone.captureScreen('leads-list-rejected');

  await phone.pressButton(/Badge not recognised/);
  await phone.captureScreen('leads-list-correction');

  await phone.pressButton('Keep for later');
  await phone.pressButton('Reports');
  await phone.getText('By hour').waitFor();
  await phone.captureScreen('leads-reports-unsynced');
});

test('reports', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await phone.openScreen('Reports');
  await phone.getText('By hour').waitFor();
  await phone.captureScreen('leads-reports');
  await phone.captureWithLargeText('leads-reports');

  await phone.stallRequests('/reports/exports');
  await phone.pressButton('PDF report');
  await phone.getText('By category').scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-reports-exporting');
});

test('a stand without leads', async ({ openPhone, server }) => {
  const users = await server.call('GET /dev/users');
  const { email } = users.find(user => user.company === 'Kinetiq');
  const phone = await openPhone(email);
  await phone.openScreen('Leads');
  await phone.getText('Scan your first badge').waitFor();
  await phone.captureScreen('leads-list-empty');

  await phone.pressButton('Reports');
  await phone.getText('Day 1 · 0').waitFor();
  await phone.captureScreen('leads-reports-empty');
});

for (const [state, methodName] of [
  ['loading', 'stallRequests'],
  ['error', 'failRequests'],
]) {
  test(`list and reports: ${state}`, async ({ openPhone }) => {
    const phone = await openPhone(LOGINS.exhibitor, {
      beforeLoad: newPhone => newPhone[methodName]('{/leads,/reports/leads}'),
    });
    for (const [routeName, screenName] of [
      ['Leads', 'list'],
      ['Reports', 'reports'],
    ]) {
      await phone.openScreen(routeName);
      if (state === 'error') {
        await phone.getText('That didn’t load').waitFor();
      }
      await phone.captureScreen(`leads-${screenName}-${state}`);
    }
  });
}
