import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../support/fakeApi';
import { advanceTime, openScreen, renderApp } from '../../support/renderApp';

const RECORD_OPERATION = 'POST /me/share-graphics';

async function openShareGraphic(options) {
  const { adapters, requests } = await renderApp(options);
  await openScreen('ShareGraphic');
  const listRecordedTemplateIds = () =>
    requests
      .filter(({ operation }) => operation === RECORD_OPERATION)
      .map(({ query }) => query.templateId);
  return { adapters, listRecordedTemplateIds };
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

test('sharing records the chosen template', async () => {
  const { listRecordedTemplateIds } = await openShareGraphic();

  fireEvent.press(screen.getByRole('radio', { name: 'Peak' }));
  await pressButton('Share');

  expect(listRecordedTemplateIds()).toEqual([3]);
});

test('a cancelled share records nothing', async () => {
  const { adapters, listRecordedTemplateIds } = await openShareGraphic();
  adapters.share.shareFile.mockResolvedValue(false);

  await pressButton('Share');

  expect(listRecordedTemplateIds()).toEqual([]);
});

test('saving succeeds when the upload fails', async () => {
  const failure = createErrorResponse(503, 'service_unavailable');
  await openShareGraphic({ responses: { [RECORD_OPERATION]: failure } });

  await pressButton('Save');

  expect(screen.getByText('Saved to your photos')).toBeVisible();
});

test('a refused gallery permission is explained, and nothing is saved', async () => {
  const { adapters } = await openShareGraphic();
  adapters.permissions.request.mockResolvedValue('denied');

  await pressButton('Save');

  expect(screen.getByText(/needs access to your photos/)).toBeVisible();
  expect(adapters.gallery.saveImage).not.toHaveBeenCalled();
});

test('a failed capture is reported', async () => {
  const { adapters } = await openShareGraphic();
  adapters.viewCapture.capture.mockRejectedValue(new Error('Out of memory'));

  await pressButton('Save');

  expect(screen.getByText(/could not be created/)).toBeVisible();
});

test('no template shows the badge code or the e-mail address', async () => {
  const user = { badgeCode: 'K7M4QX9TRD', email: 'maya@example.org' };

  await openShareGraphic({ user });

  const options = { includeHiddenElements: true };
  expect(screen.getAllByText('Maya Lind', options).length).toBeGreaterThan(2);
  expect(screen.queryAllByText(/K7M4Q|maya@/, options)).toEqual([]);
});
