/** Steps that several organizer tests share. */

import { LOGINS } from './logins.mjs';

/** Opens the organizer's phone on the route `name`. */
export async function openOrganizerScreen(openPhone, name, params, options) {
  const phone = await openPhone(LOGINS.organizer, options);
  await phone.openScreen(name, params);
  return phone;
}

/** Sets the date or time field `label` to `value`. */
export async function fillDateTime(phone, label, value) {
  await phone.getButton(new RegExp(`^${label},`)).click();
  await phone.pickDateTime(value);
}

/** Goes through onboarding while the event has no categories to pick from. */
export async function completeOnboarding(phone) {
  await phone.pressButton('Continue');
  await phone.getByRole('switch', 'I accept the code of conduct').click();
  await phone.pressButton('Finish');
}

/** Fills the required fields of the first set-up step, with the demo clock's dates. */
export async function fillEventDetails(phone) {
  await phone.getField('Event name').fill('Longevity Days');
  await fillDateTime(phone, 'Day 1', '2027-05-14');
  await fillDateTime(phone, 'Day 2', '2027-05-15');
  await phone.getButton(/^Time zone,/).click();
  await phone.getField('Search for a city').fill('berlin');
  await phone.pressButton('Europe/Berlin');
  await phone.getField('Venue').fill('Congress Centre');
  await phone.getField('Meeting points').fill('Lounge\nMain entrance');
}
