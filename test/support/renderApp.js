import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import {Modal, Platform} from 'react-native';
import {DEVICE_SCOPE, getDataKey, getUserScope} from '~utils/storageKeys';
import createStandIns from '../../dev/preview/createStandIns';
import App from '../../src/App';
import createCrashReporter from './crashReporter';
import {buildUser} from './fixtures';
import serializeSlice from './serializeSlice';

// A Monday, after the fixtures' timestamps and within the store's hours.
const START_TIME = new Date('2027-01-11T10:00:00Z');

/** The API as the app sees it. A request with no handler gets a 404. */
export const server = new MockAdapter(axios);

beforeEach(async () => {
  jest.useFakeTimers({now: START_TIME});
  server.reset();
  await AsyncStorage.clear();
});

/** Returns the requests that the app has sent to `url`, oldest first. */
export const listRequests = (method, url) =>
  server.history[method].filter(request => request.url === url);

/** Stores `state` as redux-persist would for the slice `name` of `user`. */
export const storeSlice = (user, name, state) =>
  AsyncStorage.setItem(
    getDataKey(getUserScope(user?.id), name),
    serializeSlice(state),
  );

/**
 * Renders the whole app on the preview's stand-ins, signed in as `user` if
 * given. `device` overrides the state in dev/preview/createDevice.js.
 */
export const renderApp = async ({user, device: deviceState} = {}) => {
  if (user) {
    await AsyncStorage.setItem(
      getDataKey(DEVICE_SCOPE, 'user'),
      JSON.stringify(user),
    );
  }
  const standIns = createStandIns({
    apiUrl: 'https://api.example.com',
    initialState: {token: user ? 'token' : null, ...deviceState},
  });
  const adapters = {...standIns.adapters, crashReporter: createCrashReporter()};
  render(<App adapters={adapters} />);
  await screen.findAllByRole('tab', {includeHiddenElements: true});
  return {adapters, device: standIns.device};
};

export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
};

export const openTab = name => press(name, 'tab');

/** Renders the app for a linked user, and opens a row of the Account tab. */
export const openAccountRow = async (name, device) => {
  const app = await renderApp({user: buildUser(), device});
  await openTab('Account');
  await press(name);
  return app;
};

export const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Presses `name` in a dialog or action sheet, then reports its dismissal as iOS does. */
export const pressAndDismiss = async (name, role = 'button') => {
  const button = (await screen.findAllByRole(role, {name})).at(-1);
  let modal = button;
  while (modal.type !== Modal) {
    modal = modal.parent;
  }
  fireEvent.press(button);
  if (Platform.OS === 'ios') {
    act(() => modal.props.onDismiss());
  }
  await advanceTime(0);
};
