import {describeRefusals} from '~domain/listEdits';
import {listEditActions} from '~redux/reducers/listEditsSlice';
import {listActions} from '~redux/reducers/listsSlice';
import {
  selectListsById,
  selectPendingEdits,
} from '~redux/selectors/listSelectors';
import {selectProductsById} from '~redux/selectors/productSelectors';
import {readListSnapshot, writeListSnapshot} from '~services/listCache';
import {fetchLists, sendListEdits} from '~services/listService';

// docs/offline.md explains the order of the steps. `session` is the value of
// useSyncSession.

const MAX_EDITS_PER_REQUEST = 50;

const lastSyncByStore = new WeakMap();

export const restoreLists = async ({store, scope}) =>
  store.dispatch(listActions.snapshotRestored(await readListSnapshot(scope)));

/** An item with null `lines` is at the revision that `listsById` holds. */
const createSnapshot = (items, listsById, edits) => {
  const createList = ({id, name, revision, updatedAt, lines}) => ({
    id,
    name,
    revision,
    updatedAt: Date.parse(updatedAt),
    lines: lines.map(({productId, qty}) => ({productId, qty})),
    appliedEditIds: edits
      .filter(edit => edit.listId === id)
      .map(edit => edit.id),
  });
  const entries = items.map(item => [
    item.id,
    item.lines ? createList(item) : listsById[item.id],
  ]);
  return {listsById: Object.fromEntries(entries), syncedAt: Date.now()};
};

const settleEdits = (store, {edits, refusals, snapshot}) => {
  const state = store.getState();
  const refusalMessages = edits.flatMap(edit =>
    describeRefusals({
      edit,
      refusals: refusals.filter(({editId}) => editId === edit.id),
      listName: selectListsById(state)[edit.listId]?.name,
      productsById: selectProductsById(state),
    }),
  );
  const editIds = edits.map(edit => edit.id);
  store.dispatch(
    listEditActions.batchSettled({editIds, refusalMessages, snapshot}),
  );
};

/** Drops the edits that a 422 names by index. Any other failure drops nothing. */
const dropInvalidEdits = (store, edits, error) => {
  const paths = error.status === 422 ? Object.keys(error.fields) : [];
  const invalidEdits = edits.filter((_edit, index) =>
    paths.some(path => `${path}.`.startsWith(`edits.${index}.`)),
  );
  if (invalidEdits.length === 0) {
    throw error;
  }
  const message = "The change wasn't accepted.";
  const refusals = invalidEdits.map(({id}) => ({editId: id, message}));
  settleEdits(store, {edits: invalidEdits, refusals});
};

/** Sends the oldest edits, or fetches the lists if there are none. */
const exchangeBatch = async session => {
  const {api, store, scope, flushStore, isCurrent, recordError} = session;
  const {listsById} = store.getState().lists;
  const knownRevisions = Object.values(listsById).map(list => list.revision);
  const edits = selectPendingEdits(store.getState()).slice(
    0,
    MAX_EDITS_PER_REQUEST,
  );
  store.dispatch(listEditActions.batchSent(edits.length));
  // If device storage is full, the edits must still be sent.
  await flushStore().catch(recordError);

  // The client reads its token synchronously, so it is this user's.
  if (!isCurrent()) {
    return;
  }
  const response = await (
    edits.length > 0
      ? sendListEdits(api, edits, knownRevisions)
      : fetchLists(api, knownRevisions)
  ).catch(error => dropInvalidEdits(store, edits, error));

  if (response && isCurrent()) {
    const snapshot = createSnapshot(response.items, listsById, edits);
    await writeListSnapshot(scope, snapshot, listsById).catch(recordError);
    settleEdits(store, {edits, refusals: response.refusals ?? [], snapshot});
  }
};

const drainQueue = async session => {
  do {
    await exchangeBatch(session);
  } while (
    session.isCurrent() &&
    selectPendingEdits(session.store.getState()).length > 0
  );
};

/**
 * Sends every pending edit in order and updates the lists. Calls run one at a
 * time for each store. Rejects with the ApiError of a failed request.
 */
export const syncLists = session => {
  const startSync = () => drainQueue(session);
  const lastSync = lastSyncByStore.get(session.store) ?? Promise.resolve();
  const sync = lastSync.then(startSync, startSync);
  lastSyncByStore.set(session.store, sync);
  return sync;
};
