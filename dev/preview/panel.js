import logins from '../demo/logins.json';
import {MODES} from '../fake-server/modes.mjs';

const POLL_INTERVAL_MS = 1000;
const SCAN_DURATION_MS = 700;
const MAX_ENTRY_COUNT = 3;
const IS_FAKE_SERVER = Boolean(import.meta.env.VITE_IS_FAKE_SERVER);

const getElement = id => document.getElementById(id);
const getAppWindow = () => getElement('app').contentWindow;
const setDeviceState = changes => getAppWindow().device.setState(changes);

/** Fills the list `id` with `[term, description]` entries, if they changed. */
const renderEntries = (id, entries) => {
  const list = getElement(id);
  if (list.textContent === entries.flat().join('')) {
    return;
  }
  list.replaceChildren(
    ...entries.flatMap(([term, description]) => [
      Object.assign(document.createElement('dt'), {textContent: term}),
      Object.assign(document.createElement('dd'), {textContent: description}),
    ]),
  );
};

const renderDevice = ({getState, shares}) => {
  const {isOnline, cameraPermission, locationPermission} = getState();
  getElement('offline').checked = !isOnline;
  getElement('cameraPermission').value = cameraPermission;
  getElement('locationPermission').value = locationPermission;
  renderEntries(
    'shares',
    shares
      .slice(-MAX_ENTRY_COUNT)
      .reverse()
      .map(({title, text, fileName}) => [title, text ?? fileName]),
  );
};

const renderMail = async () => {
  const response = await fetch(`${process.env.API_URL}/dev/outbox`);
  const messages = response.ok ? await response.json() : [];
  renderEntries(
    'mail',
    messages
      .slice(0, MAX_ENTRY_COUNT)
      .map(({to, subject}) => [subject, `To ${to}`]),
  );
};

const renderServerMode = async () => {
  const response = await fetch(`${process.env.API_URL}/dev/mode`);
  getElement('serverMode').value = (await response.json()).mode;
};

getElement('serverMode').append(
  ...Object.entries(MODES).map(([name, {label}]) => new Option(label, name)),
);

getElement('serverMode').onchange = ({target}) =>
  fetch(`${process.env.API_URL}/dev/mode/${target.value}`, {method: 'PUT'});

getElement('offline').onchange = ({target}) =>
  setDeviceState({isOnline: !target.checked});

for (const id of ['cameraPermission', 'locationPermission']) {
  getElement(id).onchange = ({target}) => setDeviceState({[id]: target.value});
}

getElement('relaunch').onclick = () => getAppWindow().location.reload();

getElement('scan').onsubmit = event => {
  event.preventDefault();
  setDeviceState({visibleCode: getElement('barcode').value});
  setTimeout(() => setDeviceState({visibleCode: null}), SCAN_DURATION_MS);
};

getElement('advance').onclick = async () => {
  const response = await fetch(`${process.env.API_URL}/dev/orders/advance`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: '{}',
  });
  const {number, status, message} = await response.json();
  getElement('advanceResult').value = message ?? `Order ${number}: ${status}`;
};

renderEntries(
  'logins',
  logins.map(({email, description, accountNumber, linkCode}) => [
    email,
    `${description}\nAccount ${accountNumber}, link code ${linkCode}`,
  ]),
);

setInterval(() => {
  const {device} = getAppWindow();
  if (device) {
    renderDevice(device);
  }
  if (!IS_FAKE_SERVER) {
    renderMail();
  }
}, POLL_INTERVAL_MS);

document
  .querySelectorAll(`[data-server=${IS_FAKE_SERVER ? 'real' : 'fake'}]`)
  .forEach(section => (section.style.display = 'none'));

if (IS_FAKE_SERVER) {
  renderServerMode();
}
