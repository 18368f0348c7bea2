import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_ID } from '../../support/samples';

const toInstant = localTime => `2027-05-14T${localTime}:00+02:00`;
const SLOTS = [
  { day: 1, start: toInstant('13:00'), end: toInstant('13:30') },
  { day: 1, start: toInstant('15:00'), end: toInstant('15:30') },
];

async function openRequestForm({ places = ['Lounge'], responses } = {}) {
  const options = createSample('MeetingOptions', { slots: SLOTS, places });
  const app = await renderApp({
    responses: {
      'GET /people/{user_id}/meeting-options': options,
      ...responses,
    },
  });
  await openScreen('MeetingRequest', { userId: SAMPLE_ID });
  return app;
}

async function sendRequest() {
  fireEvent.press(screen.getByRole('radio', { name: '13:00' }));
  fireEvent.press(screen.getByRole('button', { name: 'Request Fri 13:00' }));
  await advanceTime();
}

async function pickTime(localTime) {
  fireEvent.press(screen.getByRole('button', { name: 'Pick a time' }));
  const picker = screen.getByTestId('date-time-picker');
  fireEvent(picker, 'change', new Date(toInstant(localTime)));
  await advanceTime();
}

test.each([
  ['slot_taken', /has just booked another meeting/],
  ['too_many_pending_requests', /You already have 5 requests/],
  ['slot_outside_hours', /outside the event’s hours/],
])('%s has its own message and keeps the note', async (code, message) => {
  const refusal = createErrorResponse(409, code, { details: { maxCount: 5 } });
  await openRequestForm({ responses: { 'POST /meetings': refusal } });
  fireEvent.changeText(screen.getByLabelText('Note'), 'About the pilot');

  await sendRequest();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('About the pilot');
});

test('a refused start time does not block the next request', async () => {
  const refusal = createErrorResponse(422, 'slot_passed', {
    fields: { start: ['Must be in the future.'] },
  });
  const { requests } = await openRequestForm({
    responses: { 'POST /meetings': refusal },
  });
  await sendRequest();

  await sendRequest();

  expect(
    requests.filter(({ operation }) => operation === 'POST /meetings'),
  ).toHaveLength(2);
});

test('without suggested places, the typed one is sent', async () => {
  const { requests } = await openRequestForm({ places: [] });
  const placeField = screen.getByLabelText('Where would you like to meet?');
  fireEvent.changeText(placeField, 'Foyer');

  await sendRequest();

  expect(
    requests.find(({ operation }) => operation === 'POST /meetings').body,
  ).toEqual({
    inviteeId: SAMPLE_ID,
    start: SLOTS[0].start,
    place: 'Foyer',
    note: '',
  });
});

test('the time picker jumps to the next free slot', async () => {
  await openRequestForm();

  await pickTime('14:00');

  expect(screen.getByRole('radio', { name: '15:00' })).toBeChecked();
});

test('a picked time outside the event hours names the hours', async () => {
  await openRequestForm();

  await pickTime('18:00');

  expect(screen.getByText(/between 09:00 and 18:00/)).toBeOnTheScreen();
});

test('a slot that overlaps the schedule is marked, not removed', async () => {
  const { start, end } = SLOTS[0];
  const session = createSample('Session', { start, end });

  await openRequestForm({ responses: { 'GET /sessions': [session] } });

  expect(
    screen.getByRole('radio', { name: '13:00, overlaps your schedule' }),
  ).toBeEnabled();
});

test('offline, the request form says so', async () => {
  const { requests } = await openRequestForm();
  act(() => onlineManager.setOnline(false));

  await sendRequest();

  expect(screen.getAllByText('You are offline')).toHaveLength(2);
  expect(requests.map(({ operation }) => operation)).not.toContain(
    'POST /meetings',
  );
});
