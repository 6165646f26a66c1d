import {useMemo} from 'react';
import {useStore} from 'react-redux';
import createListActions from '~redux/createListActions';
import useDialog from './useDialog';

/** Returns stable list edits. They show nothing unless a limit blocks one. */
const useListActions = () => {
  const store = useStore();
  const {showMessage} = useDialog();
  return useMemo(
    () => createListActions(store, showMessage),
    [store, showMessage],
  );
};

export default useListActions;
