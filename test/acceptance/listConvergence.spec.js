import {expect, test} from '@playwright/test';
import {callApi, createSession} from '../support/browser/apiDriver';
import {createList, fetchLists} from '../support/browser/listDriver';
import {
  createStorage,
  failRequest,
  launchPhone,
} from '../support/browser/simulatedPhone';

const SEEDS = [1, 2, 3, 4, 5];
const STEP_COUNT = 250;

/** The Park-Miller generator. Returns a function that picks one of `items`. */
const createPicker = seed => {
  let state = seed * 7919;
  return items => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length];
  };
};

const normalizeLists = lists =>
  Object.fromEntries(
    lists.map(({id, name, lines}) => [
      id,
      {name, lines: lines.map(({productId, qty}) => ({productId, qty}))},
    ]),
  );

/** Makes one random edit of `listId` on the phone, and mirrors it in `list`. */
const editList = ({actions, listId, list, products, pick}) => {
  const product = pick(products);
  const qty = pick([1, 2, 7, 30]);
  const index = list.lines.findIndex(line => line.productId === product.id);
  const kind =
    index < 0
      ? 'add'
      : pick(['add', 'set', 'move', 'remove', 'undo', 'rename']);

  if (kind === 'add') {
    actions.addLines(listId, [{product, qty}]);
    if (index < 0) {
      list.lines.push({productId: product.id, qty});
    } else {
      list.lines[index].qty += qty;
    }
  } else if (kind === 'set') {
    actions.setQuantity(listId, product.id, qty);
    list.lines[index].qty = qty;
  } else if (kind === 'move') {
    const targetIndex = pick([...list.lines.keys()]);
    actions.moveLine(listId, product.id, targetIndex);
    list.lines.splice(targetIndex, 0, ...list.lines.splice(index, 1));
  } else if (kind === 'remove') {
    actions.removeLine(listId, product.id);
    list.lines.splice(index, 1);
  } else if (kind === 'undo') {
    actions.removeLine(listId, product.id)();
  } else {
    list.name = `Job ${qty}`;
    actions.renameList(listId, list.name);
  }
};

/**
 * Returns the random steps of one phone. `expectedLists` models the lists that
 * only this phone edits; both phones edit `sharedListId` at will.
 */
const createSteps = ({device, storage, sharedListId, products, pick}) => {
  const {expectedLists} = device;
  const delayedRequests = [];

  const relaunch = async () => {
    await device.phone.closeStore();
    storage.remainingWriteCount = Infinity;
    device.phone = await launchPhone(device);
  };

  const editOwnList = () => {
    const {actions} = device.phone;
    const listId = pick(Object.keys(expectedLists));
    const kind = listId && pick([...Array(14).fill('edit'), 'copy', 'delete']);
    if (kind === 'edit') {
      editList({actions, listId, list: expectedLists[listId], products, pick});
    } else if (kind === 'copy') {
      const copy = {...structuredClone(expectedLists[listId]), name: 'Copy'};
      expectedLists[actions.duplicateList(listId, 'Copy')] = copy;
    } else if (kind === 'delete') {
      actions.deleteList(listId);
      delete expectedLists[listId];
    } else {
      expectedLists[actions.createList('New')] = {name: 'New', lines: []};
    }
  };

  const editSharedList = () => {
    const {actions, getLists} = device.phone;
    const list = normalizeLists(getLists())[sharedListId];
    editList({actions, listId: sharedListId, list, products, pick});
  };

  const loseResponse = () =>
    device.phone.sync(send => send().then(failRequest));

  const delayRequest = () =>
    device.phone.sync(send => {
      delayedRequests.push(send);
      return failRequest();
    });

  const killDuringSync = async () => {
    storage.remainingWriteCount = pick([0, 1, 2, 3, 4]);
    // A killed app sends nothing more.
    await device.phone.sync(send =>
      storage.remainingWriteCount >= 0 ? send() : failRequest(),
    );
    await relaunch();
  };

  return [
    ...Array(7).fill(editOwnList),
    ...Array(3).fill(editSharedList),
    () => device.phone.sync(),
    () => delayedRequests.shift()?.(),
    loseResponse,
    delayRequest,
    killDuringSync,
    relaunch,
  ];
};

test.afterEach(() => {
  delete global.window;
});

for (const seed of SEEDS) {
  test(`random edits, lost responses and relaunches converge (seed ${seed})`, async () => {
    const pick = createPicker(seed);
    const storage = createStorage();
    global.window = {localStorage: storage};
    const session = await createSession();
    const {listId: sharedListId} = await createList(session, 'Shared');
    const products = (await callApi('GET', '/catalogue')).items.slice(0, 5);

    const devices = [];
    for (const name of ['first', 'second']) {
      const device = {name, token: session.token, expectedLists: {}};
      device.phone = await launchPhone(device);
      await device.phone.sync();
      device.steps = createSteps({
        device,
        storage,
        sharedListId,
        products,
        pick,
      });
      devices.push(device);
    }

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = pick(devices);
      await pick(device.steps)();
      await device.phone.flushStore();
      expect(
        normalizeLists(device.phone.getLists()),
        `lists on screen after step ${stepIndex}`,
      ).toMatchObject(device.expectedLists);
    }

    for (const {phone} of [...devices, devices[0]]) {
      await phone.sync();
    }
    const serverLists = normalizeLists(await fetchLists(session));
    expect(serverLists).toEqual({
      ...devices[0].expectedLists,
      ...devices[1].expectedLists,
      [sharedListId]: expect.anything(),
    });
    for (const {phone} of devices) {
      expect(phone.getPendingEdits()).toEqual([]);
      expect(normalizeLists(phone.getLists())).toEqual(serverLists);
      await phone.closeStore();
    }
  });
}
