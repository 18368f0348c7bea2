import { expect, LOGINS, test } from '../support/fixtures.mjs';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('a share graphic with a photo is saved as a 1080 × 1350 PNG and recorded', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Me');
  await phone.pressButton(/^Share graphic/);
  await phone.pressButton('Add a photo');
  await phone.getField('Name').waitFor();
  await phone.chooseFile('Add a photo', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await phone.page.screenshot(),
  });
  await phone.getButton('Change photo').waitFor();
  await phone.pressButton('Save');
  await phone.getByRole('radio', 'Peak').click();
  const upload = phone.page.waitForResponse(
    response =>
      response.url().includes('/me/share-graphics') &&
      response.request().method() === 'POST',
  );

  const { content } = await phone.waitForSharedFile(() =>
    phone.pressButton('Save'),
  );

  expect(content.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(content.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1350);
  expect(await (await upload).json()).toMatchObject({ templateId: 3 });
});

test('deleting the account signs out every phone for good', async ({
  openPhone,
}) => {
  const secondPhone = await openPhone(LOGINS.attendee);
  const phone = await openPhone(LOGINS.attendee);
  await phone.openTab('Me');

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await phone.confirmDialog('Delete');

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await secondPhone.getField('E-mail').fill(LOGINS.attendee);
  await secondPhone.pressButton('Send me a code');
  await expect(
    secondPhone.getText('Not registered for this event'),
  ).toBeVisible();
});
