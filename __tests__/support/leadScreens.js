import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openScreen, renderApp } from './renderApp';
import { createSample, SAMPLE_ID } from './samples';

export const BADGE_CODE = 'K7M4QX9TRD';
export const SAMPLE_LEAD = createSample('Lead', {
  name: 'Priya Nair',
  note: '',
  overflowNotes: [],
});

/** Opens `routeName` as exhibitor staff. Every scan resolves to `SAMPLE_LEAD`. */
export async function renderStaffScreen(
  routeName,
  { responses, params, ...options } = {},
) {
  const app = await renderApp({
    user: { role: 'exhibitor', exhibitorId: SAMPLE_ID },
    responses: {
      'GET /leads': [],
      'POST /leads/scans': { lead: SAMPLE_LEAD, isNew: true },
      ...responses,
    },
    ...options,
  });
  await openScreen(routeName, params);
  const listBodies = operation =>
    app.requests
      .filter(request => request.operation === operation)
      .map(({ body }) => body);
  return {
    ...app,
    listScans: () => listBodies('POST /leads/scans'),
    listEdits: () => listBodies('PATCH /leads/{lead_id}'),
  };
}

/** Presses the last button named `name`, which is the one in an open sheet or dialog. */
export async function pressTopButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

export async function scanCode(text = BADGE_CODE) {
  for (let frame = 0; frame < 3; frame += 1) {
    fireEvent(screen.getByTestId('scanner'), 'scan', text);
  }
  await advanceTime();
}

export function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}
