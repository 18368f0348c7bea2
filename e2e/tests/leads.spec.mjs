import { execFileSync } from 'node:child_process';

import jsQR from 'jsqr';

import { expect, LOGINS, test } from '../support/fixtures.mjs';
import { openLeads, scanWithNote, UNKNOWN_CODE } from '../support/leads.mjs';

/** Decodes the pixels that `phone` draws for its QR code. */
async function decodeQrCode(phone) {
  const png = await phone
    .getByRole('img', 'QR code of your badge')
    .screenshot();
  const { pixels, width, height } = await phone.page.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      return { pixels: data, width: image.width, height: image.height };
    },
    [...png],
  );
  return jsQR(pixels, width, height).data;
}

async function findLeads(phone, name) {
  const leads = await phone.account.call('GET /leads');
  return leads.filter(lead => lead.name === name);
}

async function exportCsv(phone) {
  const file = await phone.waitForSharedFile(() =>
    phone.pressButton('Export CSV'),
  );
  return file.content.toString('utf8');
}

async function exportPdfText(phone) {
  const file = await phone.waitForSharedFile(() =>
    phone.pressButton('PDF report'),
  );
  return execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: file.content,
    encoding: 'utf8',
  });
}

test(
  'scanning the app’s QR code twice gives one lead',
  { tag: '@acceptance-09' },
  async ({ openPhone }) => {
    const attendee = await openPhone(LOGINS.attendee);
    await attendee.openScreen('MyQrCard');
    const qrText = await decodeQrCode(attendee);
    const staff = await openPhone(LOGINS.exhibitor);
    await openLeads(staff);

    await scanWithNote(staff, qrText, 'Wants a pilot quote');
    await expect(staff.getText('New lead')).toBeVisible();
    await staff.pressButton('Save lead');

    await expect(staff.getButton(/Dr Maya Lind/)).toBeVisible();
    await expect(attendee.getButton('Withdraw from Helix Labs')).toBeVisible();

    await staff.pressButton('Scan');
    await staff.scanCode(qrText);

    await expect(staff.getText('Already a lead')).toBeVisible();
    await expect(staff.getField('Note')).toHaveValue('Wants a pilot quote');
    expect(await findLeads(staff, 'Dr Maya Lind')).toMatchObject([
      { source: 'app_qr', note: 'Wants a pilot quote' },
    ]);
  },
);

test(
  'an offline scan survives a restart and syncs with its time',
  { tag: '@acceptance-10' },
  async ({ openPhone, server }) => {
    const { badgeCode } = await server.findUser('Dr Maya Lind');
    const staff = await openPhone(LOGINS.exhibitor);
    await openLeads(staff);
    await staff.waitUntilCached('cardiac rehab. Send a price list');
    await staff.setOnline(false);

    await scanWithNote(staff, badgeCode, 'Ask about the June pilot');
    await staff.pressButton('Save lead');
    await expect(
      staff.getText('Saved on this phone. It will sync later.'),
    ).toBeVisible();
    await staff.restart();
    await openLeads(staff);
    await expect(staff.getText('Waiting to sync')).toBeVisible();

    await server.setTime('15:00');
    await staff.setOnline(true);

    await expect(staff.getButton(/Dr Maya Lind/)).toBeVisible();
    await expect(staff.getText('Waiting to sync')).toBeHidden();
    expect(await findLeads(staff, 'Dr Maya Lind')).toMatchObject([
      {
        source: 'badge',
        note: 'Ask about the June pilot',
        capturedAt: expect.stringMatching(/^2027-05-14T08:4[23]/),
      },
    ]);
  },
);

test(
  'screen, CSV and PDF agree on 12 leads',
  { tag: '@acceptance-11' },
  async ({ openPhone }) => {
    const staff = await openPhone(LOGINS.exhibitor);
    await openLeads(staff);
    await staff.pressButton('Reports');
    await expect(staff.getText('Day 1 · 12')).toBeVisible();

    const csvRows = (await exportCsv(staff)).trimEnd().split('\r\n').slice(1);
    const pdfText = await exportPdfText(staff);

    expect(csvRows).toHaveLength(12);
    expect(pdfText).toMatch(/12 leads captured/);
    expect(pdfText).toMatch(
      /By rating\s+Hot\s+3\s+Warm\s+5\s+Cold\s+2\s+Unrated\s+2/,
    );
  },
);

test('formulas and markup are exported as text', async ({
  openPhone,
  server,
}) => {
  const attendee = await server.signIn(LOGINS.attendee);
  await attendee.call('PATCH /me', {
    name: '=1+1',
    company: '<b>Łódź & Co</b>',
  });
  const staff = await openPhone(LOGINS.exhibitor);
  await openLeads(staff);
  await scanWithNote(staff, attendee.user.badgeCode, 'First line\nSecond line');
  await staff.pressButton('Save lead');
  await expect
    .poll(() => findLeads(staff, '=1+1'))
    .toMatchObject([{ note: 'First line\nSecond line' }]);
  await staff.pressButton('Reports');

  const csv = await exportCsv(staff);
  const pdfText = await exportPdfText(staff);

  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(csv).toContain(`"'=1+1","Head of Prevention","<b>Łódź & Co</b>"`);
  expect(csv).toContain('"First line\nSecond line"');
  expect(pdfText).toMatch(
    /\n=1\+1.*First line.*\n<b>Łódź & Co<\/b>.*Second line/,
  );
});

test('a rejected offline scan is corrected with its note', async ({
  openPhone,
  server,
}) => {
  const { badgeCode } = await server.findUser('Dr Maya Lind');
  const staff = await openPhone(LOGINS.exhibitor);
  await openLeads(staff);
  await staff.setOnline(false);
  await scanWithNote(staff, UNKNOWN_CODE, 'Call on Monday');
  await staff.pressButton('Save lead');
  await staff.setOnline(true);

  await staff.pressButton(/Badge not recognised/);
  await staff.getField('Badge code').fill(badgeCode.toLowerCase());
  await staff.pressButton('Try this code');

  await expect(staff.getByRole('heading', 'Dr Maya Lind')).toBeVisible();
  await expect
    .poll(() => findLeads(staff, 'Dr Maya Lind'))
    .toMatchObject([{ source: 'manual', note: 'Call on Monday' }]);
});

test('a withdrawal reduces the lead on the exhibitor’s phone', async ({
  openPhone,
}) => {
  const staff = await openPhone(LOGINS.exhibitor);
  await openLeads(staff);
  await staff.pressButton(/Dr Priya Nair/);
  await expect(staff.getButton('Message')).toBeVisible();
  const attendee = await openPhone(LOGINS.secondAttendee);
  await attendee.openScreen('MyQrCard');

  await attendee.pressButton('Withdraw from Helix Labs');
  await attendee.confirmDialog('Withdraw');

  await expect(staff.getText(/This person withdrew/)).toBeVisible();
  await expect(staff.getButton('Message')).toBeHidden();
});

test('a note that is being typed survives a crash', async ({
  openPhone,
  server,
}) => {
  const { id, badgeCode } = await server.findUser('Dr Maya Lind');
  const phone = await openPhone(LOGINS.exhibitor);
  await openLeads(phone);
  await phone.setOnline(false);
  await scanWithNote(phone, badgeCode, 'Half a sente');
  await phone.waitUntilCached('Half a sente');

  await phone.restart();
  await phone.openScreen('Leads');
  await phone.setOnline(true);

  await expect
    .poll(() => phone.account.call('GET /leads'))
    .toContainEqual(
      expect.objectContaining({ userId: id, note: 'Half a sente' }),
    );
});
