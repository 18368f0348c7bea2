import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { createSample, SAMPLE_EVENT } from '../../support/samples';

const EXHIBITOR = createSample('Exhibitor', {
  name: 'Helix Labs',
  stand: 'B4',
});
const DELETION = 'DELETE /organizer/exhibitors/{exhibitor_id}';

async function openExpoScreen(name, { responses, ...options } = {}) {
  const app = await renderApp({
    ...options,
    responses: { 'GET /exhibitors': [EXHIBITOR], ...responses },
  });
  await openScreen(name, { exhibitorId: EXHIBITOR.id });
  const listRequests = operation =>
    app.requests.filter(request => request.operation === operation);
  return { ...app, listRequests };
}

/** Returns adapters at the venue, whose location permission becomes `answer` when requested. */
function createLocationAdapters(answer) {
  const statuses = { location: 'undetermined' };
  return {
    location: { getPosition: jest.fn(async () => SAMPLE_EVENT) },
    permissions: {
      check: async name => statuses[name] ?? 'granted',
      request: jest.fn(async name => (statuses[name] = answer)),
    },
  };
}

test('opening the map neither asks for nor reads the location', async () => {
  const adapters = createLocationAdapters('granted');

  await openExpoScreen('HallMap', { adapters });

  expect(adapters.permissions.request).not.toHaveBeenCalledWith('location');
  expect(adapters.location.getPosition).not.toHaveBeenCalled();
});

test.each([
  ['granted', "You're at the venue"],
  ['denied', 'Open settings'],
])('a tap with the permission %s shows "%s"', async (answer, text) => {
  const adapters = createLocationAdapters(answer);
  await openExpoScreen('HallMap', { adapters });

  await pressButton('Am I at the venue?');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a tapped stand without an exhibitor says so', async () => {
  await openExpoScreen('HallMap');

  await pressButton('Stand A1');

  expect(
    screen.getByText(/No exhibitor is listed at stand A1/),
  ).toBeOnTheScreen();
});

test('opening an exhibitor records one view', async () => {
  const { listRequests } = await openExpoScreen('ExhibitorDetail');

  expect(listRequests('POST /exhibitors/{exhibitor_id}/views')).toHaveLength(1);
});

test('staff send only the field that they changed', async () => {
  const user = { exhibitorId: EXHIBITOR.id };
  const { listRequests } = await openExpoScreen('EditStand', { user });
  fireEvent.changeText(screen.getByLabelText('Products'), ' Kit \r\n\nPanel');

  await pressButton('Save');

  expect(listRequests('PATCH /me/stand')[0].body).toEqual({
    products: ['Kit', 'Panel'],
  });
});

test('the stand cannot be saved while its logo uploads', async () => {
  await openExpoScreen('EditStand', {
    user: { exhibitorId: EXHIBITOR.id },
    adapters: {
      photoPicker: { pickPhoto: async () => ({ name: 'logo.png', size: 1 }) },
    },
    responses: { 'POST /media': () => new Promise(() => {}) },
  });

  await pressButton(/logo/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a product that the server refuses is named by its number', async () => {
  const fields = { 'products.1': ['Too long.'] };
  await openExpoScreen('EditStand', {
    user: { exhibitorId: EXHIBITOR.id },
    responses: {
      'PATCH /me/stand': createErrorResponse(422, 'invalid_input', { fields }),
    },
  });

  await pressButton('Save');

  expect(screen.getByText(/Product 2 is too long/)).toBeOnTheScreen();
});

test('a refused team does not block the next save', async () => {
  const operation = 'PATCH /organizer/exhibitors/{exhibitor_id}';
  const fields = { staffIds: ['Unknown user id.'] };
  const { listRequests } = await openExpoScreen('ExhibitorEditor', {
    user: { role: 'organizer' },
    responses: {
      [operation]: createErrorResponse(422, 'invalid_input', { fields }),
    },
  });
  await pressButton('Save');

  await pressButton('Save');

  expect(listRequests(operation)).toHaveLength(2);
});

test('deleting an exhibitor with leads takes a second confirmation', async () => {
  const details = { count: 12 };
  const refusal = createErrorResponse(409, 'exhibitor_has_leads', { details });
  const { listRequests } = await openExpoScreen('ExhibitorEditor', {
    user: { role: 'organizer' },
    responses: {
      [DELETION]: ({ query }) => (query.leadCount ? null : refusal),
    },
  });

  await pressButton('Delete exhibitor');
  await pressButton('Delete');
  await pressButton('Delete with 12 leads');

  const leadCounts = listRequests(DELETION).map(({ query }) => query.leadCount);
  expect(leadCounts).toEqual([0, 12]);
});
