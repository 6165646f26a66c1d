import {nanoid} from '@reduxjs/toolkit';
import {mergeLines} from '~domain/lineMerge';
import {exceedsQueueLimit} from '~domain/listEdits';
import {joinProducts, MAX_LIST_COUNT, MAX_LIST_LINES} from '~domain/lists';
import {listEditActions} from '~redux/reducers/listEditsSlice';
import {offlineProductActions} from '~redux/reducers/offlineProductsSlice';
import {
  selectLineQuantity,
  selectListLines,
  selectLists,
  selectPendingEdits,
} from '~redux/selectors/listSelectors';
import {selectProductsById} from '~redux/selectors/productSelectors';

const QUEUE_LIMIT_NOTICE = {
  title: 'Too many changes to send',
  message:
    "This change wasn't made. Find a signal so that your earlier changes can be sent, then try again.",
};
const LIST_LIMIT_NOTICE = {
  title: 'Too many lists',
  message: `You can keep up to ${MAX_LIST_COUNT} lists. Delete one that you no longer need.`,
};

/**
 * Returns the list edits of `store`. Each shows at once and is sent later.
 * `onLimitReached({title, message})` reports an edit that could not be queued.
 */
const createListActions = (store, onLimitReached) => {
  const getLines = listId => selectListLines(store.getState(), listId);
  const getQuantity = (listId, productId) =>
    selectLineQuantity(store.getState(), listId, productId);

  /** Queues all of `edits` or none, and returns true if it did. */
  const queueEdits = (listId, ...edits) => {
    const pendingEdits = selectPendingEdits(store.getState());
    if (exceedsQueueLimit([...pendingEdits, ...edits])) {
      onLimitReached(QUEUE_LIMIT_NOTICE);
      return false;
    }
    store.dispatch(
      listEditActions.editsQueued(edits.map(edit => ({...edit, listId}))),
    );
    return true;
  };

  /** Returns the new list's id, or null if a limit was reached. */
  const createList = (name, lines = []) => {
    if (selectLists(store.getState()).length >= MAX_LIST_COUNT) {
      onLimitReached(LIST_LIMIT_NOTICE);
      return null;
    }
    const listId = nanoid();
    const additions = lines.length > 0 ? [{type: 'addLines', lines}] : [];
    return queueEdits(listId, {type: 'createList', name}, ...additions)
      ? listId
      : null;
  };

  const undoAddition = (listId, lines) => {
    const edits = lines
      .filter(({productId}) => getQuantity(listId, productId))
      .map(({productId, qty: addedQty}) => {
        const qty = getQuantity(listId, productId) - addedQty;
        return qty > 0
          ? {type: 'setQuantity', productId, qty}
          : {type: 'removeLine', productId};
      });
    queueEdits(listId, ...edits);
  };

  /** Takes `{product, qty}` lines. Returns `{accepted, omissions, undo}`. */
  const addLines = (listId, additions) => {
    const {accepted, omissions} = mergeLines(
      getLines(listId).map(line => ({...line, product: {id: line.productId}})),
      additions,
      MAX_LIST_LINES,
    );
    const lines = accepted.map(({product, qty}) => ({
      productId: product.id,
      qty,
    }));
    store.dispatch(offlineProductActions.linesAdded(accepted));
    const isQueued =
      lines.length > 0 && queueEdits(listId, {type: 'addLines', lines});
    return {
      accepted: isQueued ? accepted : [],
      omissions,
      undo: () => isQueued && undoAddition(listId, lines),
    };
  };

  /** Puts `lines[index]` back after the nearest earlier line that remains. */
  const restoreLine = (listId, lines, index) => {
    const {productId} = lines[index];
    const previousLine = lines
      .slice(0, index)
      .reverse()
      .find(line => getQuantity(listId, line.productId));
    if (!getQuantity(listId, productId)) {
      const afterProductId = previousLine?.productId ?? null;
      queueEdits(
        listId,
        {type: 'addLines', lines: [lines[index]]},
        {type: 'moveLine', productId, afterProductId},
      );
    }
  };

  /** Returns a function that undoes the removal. */
  const removeLine = (listId, productId) => {
    const lines = getLines(listId);
    const index = lines.findIndex(line => line.productId === productId);
    const isQueued =
      index >= 0 && queueEdits(listId, {type: 'removeLine', productId});
    return () => isQueued && restoreLine(listId, lines, index);
  };

  /** `index` is the line's position after the move. */
  const moveLine = (listId, productId, index) => {
    const otherLines = getLines(listId).filter(
      line => line.productId !== productId,
    );
    const afterProductId = otherLines[index - 1]?.productId ?? null;
    queueEdits(listId, {type: 'moveLine', productId, afterProductId});
  };

  return {
    getQuantity,
    createList,
    addLines,
    removeLine,
    moveLine,
    duplicateList: (listId, name) => createList(name, getLines(listId)),
    renameList: (listId, name) =>
      queueEdits(listId, {type: 'renameList', name}),
    deleteList: listId => queueEdits(listId, {type: 'deleteList'}),
    setQuantity: (listId, productId, qty) =>
      queueEdits(listId, {type: 'setQuantity', productId, qty}),
    getProductLines: listId =>
      joinProducts(getLines(listId), selectProductsById(store.getState())),
    dismissRefusals: messages =>
      store.dispatch(listEditActions.refusalsRead(messages)),
  };
};

export default createListActions;
