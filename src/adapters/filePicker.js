import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';

import { moveIntoFileDirectory } from './files';

// Every type is allowed, because file providers disagree on the MIME type of CSV.
async function pickDocument() {
  try {
    const [pickedFile] = await pick();
    return pickedFile;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const filePicker = {
  /** Returns a file for `uploadFile`, or null if the user cancelled. */
  async pickFile() {
    const pickedFile = await pickDocument();
    if (!pickedFile) {
      return null;
    }
    const name = pickedFile.name ?? 'file';
    // Access to the picked uri is temporary, so the upload reads a local copy.
    const [copy] = await keepLocalCopy({
      files: [{ uri: pickedFile.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`The picked file cannot be copied: ${copy.copyError}`);
    }
    return {
      uri: await moveIntoFileDirectory(copy.localUri, name),
      name,
      // Android refuses a multipart file without a type.
      type: pickedFile.type ?? 'application/octet-stream',
      size: pickedFile.size,
    };
  },
};
