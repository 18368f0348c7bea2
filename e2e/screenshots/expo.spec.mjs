import { randomUUID } from 'node:crypto';

import { LOGINS, test } from '../support/fixtures.mjs';
import { testScreenStates } from '../support/screenStates.mjs';

const VENUE_POSITION = { latitude: 52.5219, longitude: 13.3655 };

async function getExhibitorParams(server) {
  const { user } = await server.signIn(LOGINS.exhibitor);
  return { exhibitorId: user.exhibitorId };
}

test('expo guide', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee, {
    device: { position: VENUE_POSITION },
  });
  await phone.openTab('Expo');
  await phone.getText("You're at the venue").waitFor();
  await phone.captureScreen('expo-list');

  await phone.getField('Search exhibitors and products').fill('submarine');
  await phone.captureScreen('expo-list-no-results');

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

test('expo guide without exhibitors', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.organizer, {
    beforeLoad: newPhone => newPhone.respondWithEmptyList('/exhibitors'),
  });
  await phone.openTab('Expo');
  await phone.captureScreen('expo-list-empty');
  await phone.openScreen('HallMap');
  await phone.captureScreen('expo-map-empty');
  await phone.openScreen('OrganizerExhibitors');
  await phone.captureScreen('expo-organizer-list-empty');
  await phone.openScreen('ExhibitorDetail', { exhibitorId: randomUUID() });
  await phone.captureScreen('expo-detail-missing');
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
  await phone.captureScreen('expo-detail-long-text');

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
  await phone.getByRole('alert').waitFor({ state: 'hidden' });
  await phone.captureScreen('expo-organizer-team');

  await phone.pressButton('Delete exhibitor');
  await phone.confirmDialog('Delete');
  await phone.captureScreen('expo-organizer-delete');
});

testScreenStates(LOGINS.attendee, [
  { name: 'expo-list', tab: 'Expo', path: '/exhibitors' },
  { name: 'expo-map', route: 'HallMap', path: '/exhibitors' },
  {
    name: 'expo-detail',
    route: 'ExhibitorDetail',
    path: '/exhibitors',
    getParams: getExhibitorParams,
  },
]);

testScreenStates(LOGINS.exhibitor, [
  { name: 'expo-edit-stand', route: 'EditStand', path: '/exhibitors' },
]);

testScreenStates(LOGINS.organizer, [
  {
    name: 'expo-organizer-list',
    route: 'OrganizerExhibitors',
    path: '/exhibitors',
  },
  {
    name: 'expo-organizer-editor',
    route: 'ExhibitorEditor',
    path: '/exhibitors',
    getParams: getExhibitorParams,
  },
]);
