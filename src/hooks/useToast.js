import {useContext} from 'react';
import {ToastActionsContext} from '~context/ToastContext';

/** Returns `showToast({message, actionLabel?, onAction?})` and `hideToast()`. */
const useToast = () => useContext(ToastActionsContext);

export default useToast;
