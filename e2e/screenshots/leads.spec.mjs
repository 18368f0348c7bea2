import { LOGINS, test } from '../support/fixtures.mjs';
import { openLeads, UNKNOWN_CODE } from '../support/leads.mjs';
import { LONG_PROFILE } from '../support/samples.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

test('QR card', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('MyQrCard');
  await phone.getText('Glucora').waitFor();
  await phone.captureScreen('leads-card');

  await phone.setOnline(false);
  await phone.captureScreen('leads-card-offline');
  await phone.setOnline(true);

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
  await phone.captureScreen('leads-card-long');
  await phone.captureWithLargeText('leads-card-long');

  await phone.getButton('Explore the expo').scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-card-empty');
});

test('scanner', async ({ openPhone, server }) => {
  const { badgeCode } = await server.findUser('Dr Maya Lind');
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.pressButton('Scan');
  await phone.captureScreen('leads-scanner');
  await phone.captureWithLargeText('leads-scanner');

  await phone.scanCode(`app:${badgeCode}`);
  await phone.getByRole('radio', 'Hot').click();
  await phone.getByRole('checkbox', 'Pilot').last().click();
  await phone
    .getField('Note')
    .fill('Runs 4 clinics. Wants a pilot quote for 200 patients by June.');
  await phone.captureScreen('leads-scanner-sheet');
  await phone.captureWithLargeText('leads-scanner-sheet');

  await phone.pressButton('Save and scan next');
  await phone.getText('Lead saved').waitFor();
  await phone.getText('Lead saved').waitFor({ state: 'hidden' });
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
  await phone.captureWithLargeText('leads-scanner-denied');
});

test('list and detail', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.captureScreen('leads-list');

  await phone.pressButton(/Dr Priya Nair/);
  await phone.captureScreen('leads-detail');

  await phone.setOnline(false);
  await phone.getByRole('radio', 'Hot').click();
  await phone.captureScreen('leads-detail-offline');

  await phone.pressButton('Back');
  await phone.captureScreen('leads-detail-discard');

  await phone.confirmDialog('Discard');
  await phone.setOnline(true);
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

  await phone.pressButton('Scan');
  await phone.scanCode(person.user.badgeCode);
  await phone.getText('Already a lead').waitFor();
  await phone.captureScreen('leads-scanner-sheet-long');

  await phone.pressButton('Save lead');
  await phone.getText('Lead saved').waitFor();
  await phone.getText('Lead saved').waitFor({ state: 'hidden' });
  await phone.pressButton(/Maximiliana/);
  await phone.pressButton('Add a tag');
  await phone.captureScreen('leads-detail-long');

  const { exhibitorId } = phone.account.user;
  await person.call(`DELETE /me/contact-holders/${exhibitorId}`);
  await phone.getText(/^This person withdrew/).waitFor();
  await phone.captureScreen('leads-detail-withdrawn');

  const leads = await phone.account.call('GET /leads');
  const { id } = leads.find(lead => lead.userId === null);
  await phone.account.call(`DELETE /leads/${id}`);
  await phone.getText('This lead was deleted').scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-detail-deleted');

  await phone.pressButton('Back');
  await phone.openScreen('LeadDetail', { leadId: id });
  await phone.getButton('Back to leads').waitFor();
  await phone.captureScreen('leads-detail-missing');
});

test('offline queue', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.setOnline(false);
  await phone.pressButton('Scan');
  await phone.captureScreen('leads-scanner-offline');

  await phone.scanCode(UNKNOWN_CODE);
  await phone.getField('Note').fill('Ask about the June pilot');
  await phone.captureScreen('leads-scanner-sheet-offline');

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

  await phone.setOnline(false);
  await phone.captureScreen('leads-reports-offline');
  await phone.setOnline(true);

  await phone.stallRequests('/reports/exports');
  await phone.pressButton('PDF report');
  await phone.getText('By category').scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-reports-exporting');
});

test('reports on day 2, with long names', async ({ openPhone, server }) => {
  await server.setTime('14:20', 2);
  const { badgeCode } = await server.findUser('Dr Maya Lind');
  const phone = await openPhone(LOGINS.exhibitor);
  await phone.account.call('PATCH /me', LONG_PROFILE);
  await openLeads(phone);
  await phone.pressButton('Scan');
  await phone.scanCode(badgeCode);
  await phone.getText('New lead').waitFor();
  await phone.pressButton('Save lead');
  await phone.getText('Lead saved').waitFor();
  await phone.getText('Lead saved').waitFor({ state: 'hidden' });
  await phone.captureScreen('leads-list-day-2');

  await phone.pressButton('Reports');
  await phone.getText('Day 2 · 1').waitFor();
  await phone.captureScreen('leads-reports-day-2');

  await phone.getText(LONG_PROFILE.name).last().scrollIntoViewIfNeeded();
  await phone.captureScreen('leads-reports-long');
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

testScreenStates(LOGINS.exhibitor, [
  { name: 'leads-list', route: 'Leads', path: '/leads' },
  {
    name: 'leads-detail',
    route: 'LeadDetail',
    path: '/leads',
    async getParams(server) {
      const { call } = await server.signIn(LOGINS.exhibitor);
      const [lead] = await call('GET /leads');
      return { leadId: lead.id };
    },
  },
  { name: 'leads-reports', route: 'Reports', path: '/reports/leads' },
]);

testScreenStates(LOGINS.attendee, [
  { name: 'leads-card', route: 'MyQrCard', path: '/me/contact-holders' },
]);
