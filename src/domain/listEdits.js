import {MAX_LIST_LINES} from './lists';
import {MAX_QUANTITY} from './quantity';

// Predicts what server/ferrule/lists/edits.py does with each edit. A line is
// `{productId, qty}`. An edit that the server would refuse changes nothing.

// Keeps the stored queue under 1 MB. An edit counts once for each of its lines.
const MAX_QUEUE_SIZE = 5000;
const MAX_NAMED_PRODUCTS = 3;

const addLines = (lines, edit) => {
  const quantities = new Map(lines.map(line => [line.productId, line.qty]));
  for (const {productId, qty} of edit.lines) {
    if (quantities.has(productId) || quantities.size < MAX_LIST_LINES) {
      const totalQty = (quantities.get(productId) ?? 0) + qty;
      quantities.set(productId, Math.min(totalQty, MAX_QUANTITY));
    }
  }
  return [...quantities].map(([productId, qty]) => ({productId, qty}));
};

const setQuantity = (lines, {productId, qty}) =>
  lines.map(line => (line.productId === productId ? {productId, qty} : line));

const removeLine = (lines, {productId}) =>
  lines.filter(line => line.productId !== productId);

const moveLine = (lines, edit) => {
  const movedLine = lines.find(line => line.productId === edit.productId);
  const otherLines = removeLine(lines, edit);
  const index =
    otherLines.findIndex(line => line.productId === edit.afterProductId) + 1;
  if (!movedLine || (index === 0 && edit.afterProductId !== null)) {
    return lines;
  }
  otherLines.splice(index, 0, movedLine);
  return otherLines;
};

const LINE_EDITORS = {addLines, setQuantity, removeLine, moveLine};

/** Returns `list` after `edit`. Either is undefined if the list does not exist. */
const applyEdit = (list, edit) => {
  const {type, listId, name, queuedAt: updatedAt} = edit;
  if (type === 'createList') {
    return list ?? {id: listId, name, lines: [], updatedAt};
  }
  if (!list || type === 'deleteList') {
    return undefined;
  }
  return type === 'renameList'
    ? {...list, name, updatedAt}
    : {...list, lines: LINE_EDITORS[type](list.lines, edit), updatedAt};
};

/**
 * Returns `listsById` with `edits` applied; untouched lists keep their identity.
 * A list's `appliedEditIds` are the edits that its lines already include.
 */
export const applyListEdits = (listsById, edits) => {
  const result = {...listsById};
  for (const edit of edits) {
    if (!listsById[edit.listId]?.appliedEditIds.includes(edit.id)) {
      result[edit.listId] = applyEdit(result[edit.listId], edit);
    }
  }
  return Object.fromEntries(Object.entries(result).filter(([, list]) => list));
};

export const exceedsQueueLimit = edits =>
  edits.reduce((size, edit) => size + (edit.lines?.length ?? 1), 0) >
  MAX_QUEUE_SIZE;

const ACTION_DESCRIPTIONS = {
  createList: 'create the list',
  renameList: 'rename the list',
  deleteList: 'delete the list',
  addLines: 'add',
  setQuantity: 'change the quantity of',
  moveLine: 'move',
  removeLine: 'remove',
};

const formatProductNames = names => {
  const otherCount = names.length - MAX_NAMED_PRODUCTS;
  const text = names.slice(0, MAX_NAMED_PRODUCTS).join('; ');
  return otherCount > 0 ? `${text} and ${otherCount} more` : text;
};

/** Returns one sentence for each reason among the `refusals` of `edit`. */
export const describeRefusals = ({edit, refusals, listName, productsById}) => {
  const editedIds = edit.lines?.map(line => line.productId) ?? [edit.productId];
  const messages = new Set(refusals.map(refusal => refusal.message));
  return [...messages].map(message => {
    const productNames = refusals
      .filter(refusal => refusal.message === message)
      .flatMap(refusal => refusal.productId ?? editedIds)
      .filter(Boolean)
      .map(productId => productsById[productId]?.name ?? 'a product');
    const action = `${ACTION_DESCRIPTIONS[edit.type]} ${formatProductNames(productNames)}`;
    return `${listName ?? 'Deleted list'}: couldn't ${action.trimEnd()}. ${message}`;
  });
};
