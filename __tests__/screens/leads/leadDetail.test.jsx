import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  pressTopButton,
  renderStaffScreen,
  SAMPLE_LEAD,
  typeNote,
} from '../../support/leadScreens';
import { advanceTime } from '../../support/renderApp';

const options = {
  params: { leadId: SAMPLE_LEAD.id },
  responses: { 'GET /leads': [SAMPLE_LEAD] },
};

test('a typed note stays when a colleague deletes the lead', async () => {
  const { socket } = await renderStaffScreen('LeadDetail', options);
  typeNote('Quote');

  act(() => socket.emit('lead:deleted', { id: SAMPLE_LEAD.id }));
  await advanceTime();

  expect(screen.getByText('This lead was deleted')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Quote');
});

test('the e-mail address opens the mail app as the only recipient', async () => {
  Linking.openURL.mockResolvedValue();
  await renderStaffScreen('LeadDetail', {
    ...options,
    responses: {
      'GET /leads': [{ ...SAMPLE_LEAD, email: 'a?cc=b@example.org' }],
    },
  });

  await pressTopButton(/example\.org/);

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:a%3Fcc%3Db@example.org');
});

test.each([
  ['added', () => pressTopButton('Add')],
  ['left in its field', () => {}],
])('a typed tag that is %s takes the known spelling', async (_, finishTag) => {
  const taggedLead = { ...SAMPLE_LEAD, id: 'other', tags: ['Demo'] };
  const { listEdits } = await renderStaffScreen('LeadDetail', {
    ...options,
    responses: { 'GET /leads': [SAMPLE_LEAD, taggedLead] },
  });
  await pressTopButton('Add a tag');
  fireEvent.changeText(screen.getByLabelText('New tag'), 'demo ');
  await finishTag();

  await pressTopButton('Save changes');

  expect(listEdits()).toMatchObject([{ addedTags: ['Demo'] }]);
});

test('a deleted lead leaves the list', async () => {
  await renderStaffScreen('Leads', options);
  await pressTopButton(/Priya Nair/);

  await pressTopButton('Delete lead');
  await pressTopButton('Delete lead');

  expect(screen.getByText('Scan your first badge')).toBeOnTheScreen();
});
