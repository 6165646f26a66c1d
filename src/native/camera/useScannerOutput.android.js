import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would reconfigure the camera session on each render.
const BARCODE_FORMATS = ['ean-13', 'upc-a', 'code-128'];

/** Scans with ML Kit, which reports every frame, also one with no code. */
const useScannerOutput = ({onFrame, onError}) =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onFrame(barcodes.map(barcode => barcode.rawValue).filter(Boolean)),
    onError,
  });

export default useScannerOutput;
