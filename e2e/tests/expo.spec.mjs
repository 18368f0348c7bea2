import { expect, LOGINS, test } from '../support/fixtures.mjs';

const SEARCH_LABEL = 'Search exhibitors and products';
const LOGO_PATH = 'src/assets/hallMap/image.png';

test('the guide works offline, even if it was never opened online', async ({
  openPhone,
}) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.waitUntilCached('Bone density scanner');
  await phone.setOnline(false);
  await phone.restart();

  await phone.openTab('Expo');
  await phone.getField(SEARCH_LABEL).fill('ecg patch');
  await phone.pressButton(/^Pulsewear/);
  await phone.pressButton('Show on map');

  const outline = await phone.page.getByTestId('selected-stand').boundingBox();
  expect(outline).toEqual(await phone.getButton('Stand A2').boundingBox());
});

test('the map zooms, and then follows a drag', async ({ openPhone }) => {
  const phone = await openPhone(LOGINS.attendee);
  await phone.openScreen('HallMap');
  const getBox = () => phone.getButton('Stand B3').boundingBox();
  await phone.getButton('Stand B3').hover();
  const { width } = await getBox();

  await phone.pressButton('Zoom in');
  await expect
    .poll(async () => (await getBox()).width)
    .toBeCloseTo(width * 1.6, 1);
  const { x, y } = await getBox();
  await phone.page.mouse.move(x, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 80, y, { steps: 8 });
  await phone.page.mouse.up();

  await expect.poll(async () => (await getBox()).x).toBeGreaterThan(x + 40);
});

test('an organizer adds an exhibitor, whose new staff then edit the stand', async ({
  openPhone,
}) => {
  const organizer = await openPhone(LOGINS.organizer);
  const staff = await openPhone(LOGINS.secondAttendee);
  await organizer.openScreen('OrganizerExhibitors');
  await organizer.pressButton('Add exhibitor');
  const fileChooser = organizer.page.waitForEvent('filechooser');
  await organizer.pressButton('Add a logo');
  await (await fileChooser).setFiles(LOGO_PATH);
  await organizer.getButton('Change logo').waitFor();
  await organizer.getField('Company name').fill('Aardvark Bio');
  await organizer.pressButton('Add a team member');
  const picker = organizer.page.getByRole('dialog');
  await picker.getByRole('textbox').fill('priya.nair');
  await picker.getByRole('button', { name: /^Dr Priya Nair/ }).click();
  await organizer.pressButton('Save');
  await organizer.getButton(/^Aardvark Bio/).waitFor();

  await staff.openScreen('EditStand');
  await staff.getField('Products').fill('Saliva test\n\nHair test');
  await staff.pressButton('Save');
  await staff.getText('Aardvark Bio saved').waitFor();

  const [exhibitor] = await organizer.account.call('GET /exhibitors');
  expect(exhibitor).toMatchObject({
    name: 'Aardvark Bio',
    logoUrl: expect.stringMatching(/^\/media\//),
    products: ['Saliva test', 'Hair test'],
    staffIds: [staff.account.user.id],
  });
});
