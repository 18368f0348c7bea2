import { launchImageLibrary } from 'react-native-image-picker';

import { moveIntoFileDirectory } from './files';

// Scaling on the phone keeps an upload short on a weak connection.
const MAX_SIDE_PIXELS = 1600;

export const photoPicker = {
  /** Returns a file for `uploadFile`, or null if the user cancelled. */
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      quality: 0.8,
    });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`The photo picker failed with errorCode=${errorCode}.`);
    }
    const [{ uri, fileName, type, fileSize }] = assets;
    return {
      uri: await moveIntoFileDirectory(uri, fileName),
      name: fileName,
      type,
      size: fileSize,
    };
  },
};
