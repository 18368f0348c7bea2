import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { filePicker } from '../../src/adapters/filePicker';
import { photoPicker } from '../../src/adapters/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('../../src/adapters/files', () => ({
  moveIntoFileDirectory: async source => `moved:${source}`,
}));

describe('photoPicker', () => {
  test('a photo is returned as an upload file', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        { uri: 'file:///a', fileName: 'a.png', type: 'image/png', fileSize: 9 },
      ],
    });

    expect(await photoPicker.pickPhoto()).toEqual({
      uri: 'moved:file:///a',
      name: 'a.png',
      type: 'image/png',
      size: 9,
    });
  });

  test('cancellation returns null', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhoto()).toBeNull();
  });

  test('an error code becomes a rejection', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode=others');
  });
});

describe('filePicker', () => {
  const document = { uri: 'content://a', name: 'a.csv', type: null, size: 9 };

  test('a local copy is returned as an upload file', async () => {
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///copy' },
    ]);

    expect(await filePicker.pickFile()).toEqual({
      uri: 'moved:file:///copy',
      name: 'a.csv',
      type: 'application/octet-stream',
      size: 9,
    });
  });

  test('cancellation returns null', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test('a failed copy becomes a rejection', async () => {
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(filePicker.pickFile()).rejects.toThrow('ENOSPC');
  });
});
