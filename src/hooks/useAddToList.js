import {describeOmissions} from '~domain/lineMerge';
import {MAX_LIST_LINES} from '~domain/lists';
import formatCount from '~utils/formatCount';
import useDialog from './useDialog';
import useListActions from './useListActions';

/**
 * Returns `addToList(listId, lines)`, which adds `{product, qty}` lines, tells
 * the user what was left out, and returns `{accepted, omissions, undo}`.
 */
const useAddToList = () => {
  const {addLines} = useListActions();
  const {showMessage} = useDialog();

  return (listId, lines) => {
    const result = addLines(listId, lines);
    const {accepted, omissions} = result;
    if (omissions.length > 0) {
      showMessage({
        title:
          accepted.length > 0
            ? `Saved ${formatCount(accepted.length, 'line')}, but left out`
            : 'Not saved',
        message: describeOmissions(omissions, MAX_LIST_LINES),
      });
    }
    return result;
  };
};

export default useAddToList;
