import { expect, LOGINS, test } from '../support/fixtures.mjs';

function choosePhoto(phone, buttonName, buffer) {
  return phone.chooseFile(buttonName, {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer,
  });
}

test('a failed upload keeps the previous photo', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('EditProfile');
  await choosePhoto(phone, 'Add a photo', await phone.page.screenshot());

  await choosePhoto(phone, 'Change photo', Buffer.from('not an image'));
  await expect(phone.getText(/not a picture we can read/)).toBeVisible();
  await phone.pressButton('Save');

  await expect(phone.getText('Profile saved')).toBeVisible();
  const { photoUrl } = await phone.account.call('GET /me');
  const response = await fetch(server.url + photoUrl);
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
});

test('leaving with unsaved text asks first', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('EditProfile');
  await phone.getField('Company').fill('Nordvik Clinics');

  await phone.pressButton('Back');
  await phone.confirmDialog('Keep editing');

  await expect(phone.getField('Company')).toHaveValue('Nordvik Clinics');
});
