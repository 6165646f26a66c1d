import {VisionCamera} from 'react-native-vision-camera';
import ScannerView from './ScannerView';

// Android reports 'not-determined' after a first refusal, as it may ask again.
const PERMISSION_BY_STATUS = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

const getPermission = async () =>
  PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];

const requestPermission = async () => {
  await VisionCamera.requestCameraPermission();
  return getPermission();
};

export const camera = {getPermission, requestPermission, ScannerView};
