import {act, screen} from '@testing-library/react-native';
import {AppState, Vibration} from 'react-native';
import {buildProduct, buildUser} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  openTab,
  press,
  pressAndDismiss,
  renderApp,
  server,
} from '../support/renderApp';

const SOCKET_CODE = '5012345678900';
const SHARED_CODE = '9520000000103';
const UNKNOWN_CODE = '4000000000006';
const SOCKET = buildProduct({barcodes: [SOCKET_CODE]});
const SWITCH = buildProduct({id: '2', code: 'SW1G', name: 'Light switch'});

let app;

const openScan = async options => {
  app = await renderApp(options);
  await openTab('Scan');
};

const openContinuousScan = async () => {
  await openScan({user: buildUser()});
  await press('Add to order', 'radio');
};

const openScanToNewList = async name => {
  await openContinuousScan();
  await openTab('Lists');
  await press('Create a list');
  await enterText('List name', name);
  await pressAndDismiss('Create list');
  await openTab('Scan');
  await press('Choose where scans are added');
  await pressAndDismiss(name, 'radio');
};

/** Holds `visibleCode` in front of the camera; null shows no code. */
const showCode = async (visibleCode, durationMs = 500) => {
  act(() => app.device.setState({visibleCode}));
  // In steps, because act defers rendering until it returns.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    await advanceTime(250);
  }
};

const setAppState = async state => {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state)),
  );
  await advanceTime(0);
};

const getScannerProps = () =>
  screen.UNSAFE_getByType(app.adapters.camera.ScannerView).props;

const isCameraActive = () => getScannerProps().isActive;

const queryProductHeading = () =>
  screen.queryByRole('heading', {name: SOCKET.name});

const getQuantityText = () =>
  screen.getByLabelText(`Quantity of ${SOCKET.name}`).props.value;

const mockCode = (code, items) =>
  server.onGet(`/products/barcode/${code}`).reply(200, {items});

beforeEach(() => {
  jest.clearAllMocks();
  mockCode(SOCKET_CODE, [SOCKET]);
  mockCode(SHARED_CODE, [SOCKET, SWITCH]);
});

describe('the camera', () => {
  it('stops on another tab', async () => {
    await openScan();
    expect(isCameraActive()).toBe(true);
    await openTab('Account');
    expect(isCameraActive()).toBe(false);
  });

  it('runs only while the app is active', async () => {
    await openScan();
    await setAppState('background');
    expect(isCameraActive()).toBe(false);
    await setAppState('active');
    expect(isCameraActive()).toBe(true);
  });

  it('starts when the user returns from Settings with access', async () => {
    await openScan({device: {promptAnswer: 'denied'}});
    expect(screen.getByRole('button', {name: 'Open settings'})).toBeVisible();
    await setAppState('background');
    app.device.setState({cameraPermission: 'granted'});
    await setAppState('active');
    expect(isCameraActive()).toBe(true);
  });

  it('can be restarted after it fails', async () => {
    await openScan();
    act(() => getScannerProps().onError(new Error('Camera in use')));
    await press('Retry');
    expect(isCameraActive()).toBe(true);
  });

  it('does not prompt again by itself after a first refusal', async () => {
    await openScan({device: {promptAnswer: 'undetermined'}});
    app.device.setState({promptAnswer: 'granted'});
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByRole('button', {name: 'Allow camera'})).toBeVisible();
  });
});

describe('look up', () => {
  it('scans the same label again after going back', async () => {
    await openScan();
    await showCode(SOCKET_CODE);
    await press('Back');
    expect(queryProductHeading()).toBeNull();
    await showCode(SOCKET_CODE, 2500);
    expect(queryProductHeading()).toBeVisible();
  });

  it('opens the product picked from several matches', async () => {
    await openScan();
    await showCode(SHARED_CODE);
    await pressAndDismiss(/^Light switch/);
    expect(screen.getByRole('heading', {name: 'Light switch'})).toBeVisible();
  });

  it('finds a typed barcode without the camera', async () => {
    await openScan({device: {cameraPermission: 'denied'}});
    await press('Type a code instead');
    await enterText('Barcode or product code', '5 012345 678900');
    await pressAndDismiss('Find product');
    await advanceTime(0);
    expect(queryProductHeading()).toBeVisible();
  });

  it('opens nothing when the response arrives after the user has left', async () => {
    let sendResponse;
    server
      .onGet(`/products/barcode/${SOCKET_CODE}`)
      .reply(() => new Promise(resolve => (sendResponse = resolve)));
    await openScan();
    await showCode(SOCKET_CODE);
    await openTab('Account');
    sendResponse([200, {items: [SOCKET]}]);
    await advanceTime(100);
    expect(queryProductHeading()).toBeNull();
  });

  it.each([
    ['offline', {isOnline: false}],
    ['when the request times out', {isOnline: true}],
  ])('asks for a connection for an unknown code %s', async (_name, device) => {
    server.onGet(`/products/barcode/${UNKNOWN_CODE}`).timeout();
    await openScan({device});
    await showCode(UNKNOWN_CODE);
    expect(screen.getByText('This barcode needs a connection')).toBeVisible();
  });
});

describe('continuous mode', () => {
  it('adds a label that stays in view once', async () => {
    await openContinuousScan();
    await showCode(SOCKET_CODE, 6000);
    expect(getQuantityText()).toBe('1');
  });

  it('vibrates once for a label that stays in view', async () => {
    await openContinuousScan();

    await showCode(SOCKET_CODE, 6000);

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('counts a label that is shown again', async () => {
    await openContinuousScan();
    await showCode(SOCKET_CODE);
    await showCode(null, 2250);
    await showCode(SOCKET_CODE);
    expect(screen.getByText('Added · 2 items so far')).toBeVisible();
  });

  it('undoes only the last scan, with its stepped quantity', async () => {
    await openContinuousScan();
    await showCode(SOCKET_CODE);
    await showCode(null, 2250);
    await showCode(SOCKET_CODE);
    await press(/^Increase quantity/);
    await press('Undo');
    expect(getQuantityText()).toBe('1');
  });

  it('does not add an undone label that stays in view', async () => {
    await openContinuousScan();
    await showCode(SOCKET_CODE);
    await press('Undo');
    await showCode(SOCKET_CODE, 3000);
    expect(screen.getByLabelText('Current order, 0 lines')).toBeVisible();
  });

  it('adds to a chosen list and not to the order', async () => {
    await openScanToNewList('Van');
    await showCode(SOCKET_CODE);
    expect(getQuantityText()).toBe('1');
    expect(screen.getByLabelText('Current order, 0 lines')).toBeVisible();
  });

  it('searches for the chosen list after an unknown code', async () => {
    mockCode(UNKNOWN_CODE, []);
    await openScanToNewList('Van');
    await showCode(UNKNOWN_CODE);
    await press('Search the catalogue');
    expect(screen.getByText('To “Van”')).toBeVisible();
  });

  it("carries an unknown product code into the list's search", async () => {
    mockCode('RCB-B32', []);
    await openScanToNewList('Van');
    await showCode('RCB-B32');

    await press('Search the catalogue');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('RCB-B32');
  });

  it('ignores the camera behind a sheet', async () => {
    await openContinuousScan();
    await press('Type a code');
    await showCode(SOCKET_CODE);
    expect(screen.queryByLabelText(/^Quantity of/)).toBeNull();
  });

  it('sends a guest to sign-in', async () => {
    await openScan();
    await press('Add to order', 'radio');
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
  });
});
