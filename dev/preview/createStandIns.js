import {Image} from 'react-native';
import createCamera from './createCamera';
import createDevice from './createDevice';

const StandInImage = ({uri, style, onError}) => (
  <Image source={{uri}} resizeMode="contain" style={style} onError={onError} />
);

const createGeolocation = device => ({
  getPosition: async ({canPrompt}) => {
    if (canPrompt && device.getState().locationPermission === 'undetermined') {
      device.setState({locationPermission: device.getState().promptAnswer});
    }
    const {locationPermission, position} = device.getState();
    if (locationPermission === 'granted') {
      return position;
    }
    const reason =
      locationPermission === 'undetermined' ? 'denied' : locationPermission;
    throw Object.assign(new Error(`Position failed: ${reason}`), {reason});
  },
});

/** `contents` maps each path, which is the file's name, to its text or bytes. */
const createFiles = contents => ({
  writeTextFile: async ({fileName, text}) => {
    contents.set(fileName, text);
    return fileName;
  },
  downloadFile: async ({url, headers, fileName}) => {
    const response = await fetch(url, {headers});
    const bytes = new Uint8Array(await response.arrayBuffer());
    contents.set(fileName, bytes);
    return {
      path: fileName,
      status: response.status,
      contentType: response.headers.get('Content-Type'),
    };
  },
  deleteFile: async path => contents.delete(path),
});

/** Returns stand-in `adapters` for App, and the `device` that controls them. */
const createStandIns = ({apiUrl, initialState, onShareFile}) => {
  const device = createDevice(initialState);
  const fileContents = new Map();

  const adapters = {
    config: {apiUrl},
    Image: StandInImage,
    camera: createCamera(device),
    geolocation: createGeolocation(device),
    files: createFiles(fileContents),
    tokenStore: {
      readToken: async () => device.getState().token,
      writeToken: async token => device.setState({token}),
      deleteToken: async () => device.setState({token: null}),
    },
    connectivity: {
      subscribe: listener => {
        const reportState = () => listener(device.getState().isOnline);
        reportState();
        return device.subscribe(reportState);
      },
    },
    crashReporter: {
      setUserId: () => {},
      recordError: error => console.warn(error),
    },
    share: {
      shareText: async share => {
        device.shares.push(share);
      },
      shareFile: async ({path, ...share}) => {
        const content = fileContents.get(path);
        device.shares.push({...share, fileName: path, content});
        onShareFile?.(path, content);
      },
    },
    // As if the user switched both permissions on and came back.
    settings: {
      openSettings: async () =>
        device.setState({
          cameraPermission: 'granted',
          locationPermission: 'granted',
        }),
    },
    splash: {hideSplash: () => {}},
  };

  return {adapters, device};
};

export default createStandIns;
