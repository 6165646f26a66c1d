import {VisionCamera} from 'react-native-vision-camera';
import {camera} from '~native/camera/camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {requestCameraPermission: jest.fn()},
}));

/** Makes the system prompt leave the permission in `nextStatus`. */
const answerPromptWith = nextStatus => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    VisionCamera.cameraPermissionStatus = nextStatus;
    return nextStatus === 'authorized';
  });
};

beforeEach(() => jest.resetAllMocks());

describe('getPermission', () => {
  it.each([
    ['authorized', 'granted'],
    ['not-determined', 'undetermined'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reports the status %s as %s', async (status, expectedPermission) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await camera.getPermission()).toBe(expectedPermission);
  });

  it('does not show the system prompt', async () => {
    answerPromptWith('authorized');

    await camera.getPermission();

    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('sees a grant made in Settings after a refusal', async () => {
    answerPromptWith('denied');
    await camera.requestPermission();

    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(await camera.getPermission()).toBe('granted');
  });
});

describe('requestPermission', () => {
  it('is granted when the user allows the camera', async () => {
    answerPromptWith('authorized');

    expect(await camera.requestPermission()).toBe('granted');
  });

  it('stays undetermined after a first refusal on Android', async () => {
    answerPromptWith('not-determined');

    expect(await camera.requestPermission()).toBe('undetermined');
  });

  it('is denied after a refusal on iOS or a second one on Android', async () => {
    answerPromptWith('denied');

    expect(await camera.requestPermission()).toBe('denied');
  });
});
