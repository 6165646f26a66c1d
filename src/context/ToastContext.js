import {createContext} from 'react';

// Separate contexts, so that showing a toast does not re-render its callers.
export const ToastActionsContext = createContext(null);
export const ActiveToastContext = createContext(null);
