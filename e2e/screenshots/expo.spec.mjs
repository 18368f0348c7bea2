import { LOGINS, test } from '../support/fixtures.mjs';

const VENUE_POSITION = { latitude: 52.5219, longitude: 13.3655 };

test('expo guide', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { position: VENUE_POSITION },
  });
  await phone.openTab('Expo');
  await phone.getText("You're at the venue").waitFor();
  await phone.captureScreen('expo-list');

  await phone.getField('Search exhibitors and products').fill('submarine');
  await phone.captureScreen('expo-list-empty');

  await phone.getField('Search exhibitors and products').fill('');
  await phone.getByRole('radio', 'Diagnostics').click();
  await phone.setOnline(false);
  await phone.captureScreen('expo-list-offline');

  await phone.setOnline(true);
  await phone.pressButton(/^Helix Labs/);
  await phone.captureScreen('expo-detail');

  await phone.pressButton('Show on map');
  await phone.captureScreen('expo-map-stand');
});

test('expo guide while loading', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: newPhone => newPhone.stallRequests('/exhibitors'),
  });
  await phone.openTab('Expo');
  await phone.captureScreen('expo-list-loading');
});

test('expo guide after a failure', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    beforeLoad: newPhone => newPhone.failRequests('/exhibitors'),
  });
  await phone.openTab('Expo');
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('expo-list-error');
  await phone.openScreen('HallMap');
  await phone.getText('That didn’t load').waitFor();
  await phone.captureScreen('expo-map-error');
});

test('hall map without location', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { deniedPermissions: ['location'] },
  });
  await phone.openScreen('HallMap');
  await phone.getText('Somnia Health').waitFor();
  await phone.captureScreen('expo-map');

  await phone.pressButton('Am I at the venue?');
  await phone.captureScreen('expo-map-denied');
});

test('own stand', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.exhibitor);
  await phone.openScreen('EditStand');
  await phone.getField('Description').waitFor();
  await phone.captureScreen('expo-edit-stand');
});

test('exhibitor editor', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer);
  const exhibitor = await phone.account.call('POST /organizer/exhibitors', {
    name: 'Advanced Institute for Translational Longevity Diagnostics International',
  });
  await phone.openScreen('ExhibitorDetail', { exhibitorId: exhibitor.id });
  await phone.getText('Stand to be announced').waitFor();
  await phone.captureScreen('expo-detail-long');

  await phone.openScreen('OrganizerExhibitors');
  await phone.getText('No team yet').waitFor();
  await phone.captureScreen('expo-organizer-list');

  await phone.pressButton('Add exhibitor');
  await phone.pressButton('Save');
  await phone.captureScreen('expo-organizer-new-error');

  await phone.pressButton('Back');
  await phone.getField('Search exhibitors and products').fill('helix');
  await phone.pressButton(/^Helix Labs/);
  await phone.getButton('Delete exhibitor').scrollIntoViewIfNeeded();
  await phone.captureScreen('expo-organizer-team');

  await phone.pressButton('Delete exhibitor');
  await phone.confirmDialog('Delete');
  await phone.captureScreen('expo-organizer-delete');
});
