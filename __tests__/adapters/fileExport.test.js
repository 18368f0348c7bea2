import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PixelRatio, Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { gallery } from '../../src/adapters/gallery';
import { pdf } from '../../src/adapters/pdf';
import { share } from '../../src/adapters/share';
import { viewCapture } from '../../src/adapters/viewCapture';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/PDF_1.pdf' })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('../../src/adapters/files', () => ({
  moveIntoFileDirectory: async (_source, name) => `file:///files/${name}`,
}));

test.each(['report', 'report.pdf'])(
  'a PDF named %s has one extension',
  async fileName => {
    expect(await pdf.createFromHtml({ html: '<p>', fileName })).toBe(
      'file:///files/report.pdf',
    );
  },
);

test('a PDF is white A4 with a margin and CSS backgrounds', async () => {
  await pdf.createFromHtml({ html: '<p>', fileName: 'report' });

  expect(generatePDF).toHaveBeenLastCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    padding: 28,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('a shared file is passed with its type', async () => {
  Share.open.mockResolvedValue({ success: true });

  await share.shareFile({ uri: 'file:///a.csv', mimeType: 'text/csv' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///a.csv',
    type: 'text/csv',
  });
});

test('a dismissed share sheet returns false', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  expect(await share.shareFile({ uri: 'file:///a.csv' })).toBe(false);
});

test('an image is saved as a photo', async () => {
  await gallery.saveImage('file:///a.png');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///a.png', {
    type: 'photo',
  });
});

test('a capture is sized in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await viewCapture.capture({ current: 1 }, { width: 1080, height: 1350 });

  expect(captureRef.mock.lastCall[1]).toMatchObject(
    Platform.select({
      ios: { width: 360, height: 450 },
      android: { width: 1080, height: 1350 },
    }),
  );
});
