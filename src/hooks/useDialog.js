import {useContext} from 'react';
import DialogContext from '~context/DialogContext';

/**
 * Returns `showConfirmation({title, message, confirmLabel, isDestructive?})`,
 * which resolves to the user's decision, and `showMessage({title, message})`.
 */
const useDialog = () => useContext(DialogContext);

export default useDialog;
