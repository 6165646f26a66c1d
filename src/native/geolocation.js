import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

// Ranking branches needs neither a GPS fix nor a fresh one.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 5 * 60 * 1000,
  timeout: 15 * 1000,
};

const REASON_BY_ERROR_CODE = {1: 'denied', 2: 'unavailable', 3: 'timeout'};

const createPositionError = reason =>
  Object.assign(new Error(`getPosition failed: ${reason}`), {reason});

/** Android grants the coarse permission for both Approximate and Precise. */
const resolveAndroidPermission = async canPrompt => {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  const isGranted = await PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
  if (isGranted || !canPrompt) {
    return isGranted;
  }
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
};

/**
 * The library cannot read the iOS permission. If the user has never been asked
 * and `canPrompt` is false, iOS sends no position and the reason is 'timeout'.
 */
const getPosition = async ({canPrompt}) => {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && !(await resolveAndroidPermission(canPrompt))) {
    throw createPositionError('denied');
  }

  Geolocation.setRNConfiguration({
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
    // On Android the library would prompt again after an Approximate grant.
    skipPermissionRequests: isAndroid || !canPrompt,
  });
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        reject(
          createPositionError(REASON_BY_ERROR_CODE[code] ?? 'unavailable'),
        ),
      POSITION_OPTIONS,
    );
  });
};

export const geolocation = {getPosition};
