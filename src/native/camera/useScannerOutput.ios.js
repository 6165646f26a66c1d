import {useObjectOutput} from 'react-native-vision-camera';

// A new array would reconfigure the camera session on each render.
// AVFoundation reports UPC-A as EAN-13 with a leading zero.
const OBJECT_TYPES = ['ean-13', 'code-128'];

/** Scans with AVFoundation, which is silent while no code is in view. */
const useScannerOutput = ({onFrame}) =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onFrame(objects.map(object => object.value).filter(Boolean)),
  });

export default useScannerOutput;
