import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {applyListEdits} from '~domain/listEdits';

// The default memoiser would keep a result for every state that is still alive.
const createLatestSelector = (inputs, combine) =>
  createSelector(inputs, combine, {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
  });

export const selectPendingEdits = state => state.listEdits.pending;

/** The lists as the user sees them: the server's, with the pending edits. */
export const selectListsById = createLatestSelector(
  [state => state.lists.listsById, selectPendingEdits],
  applyListEdits,
);

/** Most recently changed first. */
export const selectLists = createLatestSelector([selectListsById], listsById =>
  Object.values(listsById).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  ),
);

const NO_LINES = [];

export const selectListLines = (state, listId) =>
  selectListsById(state)[listId]?.lines ?? NO_LINES;

export const selectLineQuantity = (state, listId, productId) =>
  selectListLines(state, listId).find(line => line.productId === productId)
    ?.qty;
