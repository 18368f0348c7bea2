import { isScannedCode, useObjectOutput } from 'react-native-vision-camera';

// A new array would recreate the output on every render.
const OBJECT_TYPES = ['qr'];

/** Returns a camera output that passes the texts of the QR codes in each frame to `onDetect`. */
export function useQrOutput({ onDetect }) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onDetect(objects.filter(isScannedCode).map(code => code.value)),
  });
}
