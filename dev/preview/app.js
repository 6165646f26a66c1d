import axios from 'axios';
import {AppRegistry, Dimensions} from 'react-native';
import App from '../../src/App';
import createStandIns from './createStandIns';

const DEVICE_STATE_KEY = 'preview:device';

const saveFile = (fileName, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
};

const {adapters, device} = createStandIns({
  apiUrl: process.env.API_URL,
  initialState: JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
  onShareFile: saveFile,
});

// The side panel and the browser tests control the stand-ins through this.
window.device = device;

// A reload is a relaunch: the keychain, permissions and signal are as they were.
device.subscribe(() =>
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.getState())),
);

window.addEventListener('online', () => device.setState({isOnline: true}));
window.addEventListener('offline', () => device.setState({isOnline: false}));

// A browser always reports a fontScale of 1. This listener runs before the app's.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = device.getState().fontScale;
});

// With no signal a request fails, as it does on a phone.
const sendRequest = axios.getAdapter('xhr');
axios.defaults.adapter = config =>
  device.getState().isOnline
    ? sendRequest(config)
    : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));

AppRegistry.registerComponent('Ferrule', () => App);
AppRegistry.runApplication('Ferrule', {
  initialProps: {adapters},
  rootTag: document.getElementById('root'),
});
