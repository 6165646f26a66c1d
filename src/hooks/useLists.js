import {useEffect, useMemo} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {formatListTotal, joinProducts} from '~domain/lists';
import {listActions} from '~redux/reducers/listsSlice';
import {
  selectLineQuantity,
  selectListLines,
  selectLists,
  selectListsById,
  selectPendingEdits,
} from '~redux/selectors/listSelectors';
import {selectProductsById} from '~redux/selectors/productSelectors';
import useFocusedSelector from './useFocusedSelector';

// Each hook subscribes to as little as it can, so that stepping one line
// re-renders that row and the total only.

/** Returns `{id, name, lines, updatedAt}` lists, most recently changed first. */
export const useLists = () => useSelector(selectLists);

export const useListIds = () =>
  useSelector(state => selectLists(state).map(list => list.id), shallowEqual);

export const useList = listId =>
  useFocusedSelector(state => selectListsById(state)[listId]);

/** Returns undefined if the list does not exist. */
export const useListName = listId =>
  useSelector(state => selectListsById(state)[listId]?.name);

export const useListProductIds = listId =>
  useSelector(
    state => selectListLines(state, listId).map(line => line.productId),
    shallowEqual,
  );

/**
 * Returns `{product, qty}`, or undefined if the list has no such line.
 * `product` is undefined until the device holds it.
 */
export const useListLine = (listId, productId) =>
  useSelector(state => {
    const qty = selectLineQuantity(state, listId, productId);
    return qty && {product: selectProductsById(state)[productId], qty};
  }, shallowEqual);

/** Returns the `lineCount`, the formatted `total` and the priced `productLines`. */
export const useListSummary = listId => {
  const lines = useFocusedSelector(state => selectListLines(state, listId));
  const productsById = useSelector(selectProductsById, (previous, next) =>
    lines.every(({productId}) => previous[productId] === next[productId]),
  );
  return useMemo(() => {
    const joinedLines = joinProducts(lines, productsById);
    return {
      lineCount: lines.length,
      productLines: joinedLines.productLines,
      total: formatListTotal(joinedLines),
    };
  }, [lines, productsById]);
};

/** Counts the unsent edits of `listId`, or of all lists if it is omitted. */
export const usePendingEditCount = listId =>
  useFocusedSelector(
    state =>
      selectPendingEdits(state).filter(
        edit => !listId || edit.listId === listId,
      ).length,
  );

/** True once the stored lists and their products have been read. */
export const useAreListsRestored = () =>
  useSelector(
    state => state.lists.isRestored && state.offlineProducts.isRestored,
  );

/** Returns the time in ms of the last sync, or 0 if lists may be missing. */
export const useListsSyncedAt = () =>
  useSelector(state => state.lists.syncedAt);

export const useRefusalMessages = () =>
  useSelector(state => state.listEdits.refusalMessages);

/** Refreshes the prices of `listId`, and keeps its products ahead of others. */
export const useOpenList = listId => {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(listActions.listOpened(listId));
  }, [dispatch, listId]);
};
