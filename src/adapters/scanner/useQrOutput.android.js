import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output on every render.
const BARCODE_FORMATS = ['qr-code'];

/** Returns a camera output that passes the texts of the QR codes in each frame to `onDetect`. */
export function useQrOutput({ onDetect, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onDetect(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}
