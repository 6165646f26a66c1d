import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {geolocation} from '~native/geolocation';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const LEEDS = {lat: 53.8, lng: -1.55};

const getConfiguration = () => Geolocation.setRNConfiguration.mock.lastCall[0];

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 53.8, longitude: -1.55, accuracy: 65}}),
  );
});

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  const mockPermission = ({isGranted = false, coarse, fine = coarse}) => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({[COARSE]: coarse, [FINE]: fine});
  };

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('returns the position when the user allows only Approximate', async () => {
    mockPermission({coarse: 'granted', fine: 'denied'});

    expect(await geolocation.getPosition({canPrompt: true})).toEqual(LEEDS);
  });

  it.each(['denied', 'never_ask_again'])(
    'rejects as denied when the prompt returns %s',
    async coarse => {
      mockPermission({coarse});

      await expect(
        geolocation.getPosition({canPrompt: true}),
      ).rejects.toMatchObject({reason: 'denied'});
    },
  );

  it('does not prompt when the permission is granted', async () => {
    mockPermission({isGranted: true});

    await geolocation.getPosition({canPrompt: true});

    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    expect(getConfiguration().skipPermissionRequests).toBe(true);
  });

  it('rejects as denied without a prompt when canPrompt is false', async () => {
    mockPermission({coarse: 'granted'});

    await expect(
      geolocation.getPosition({canPrompt: false}),
    ).rejects.toMatchObject({reason: 'denied'});
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('returns the position as lat and lng', async () => {
    expect(await geolocation.getPosition({canPrompt: true})).toEqual(LEEDS);
  });

  it('prompts for use in the foreground only', async () => {
    await geolocation.getPosition({canPrompt: true});

    expect(getConfiguration()).toMatchObject({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      skipPermissionRequests: false,
    });
  });

  it('does not prompt when canPrompt is false', async () => {
    await geolocation.getPosition({canPrompt: false});

    expect(getConfiguration().skipPermissionRequests).toBe(true);
  });

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [4, 'unavailable'],
  ])('rejects error code %i with the reason %s', async (code, reason) => {
    Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
      onError({code}),
    );

    await expect(
      geolocation.getPosition({canPrompt: true}),
    ).rejects.toMatchObject({reason});
  });
});
