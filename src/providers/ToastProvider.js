import {useEffect, useMemo, useState} from 'react';
import {ActiveToastContext, ToastActionsContext} from '~context/ToastContext';

const TOAST_DURATION_MS = 5000;

/** Holds the current toast; the focused ScreenLayout draws it. */
const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({showToast: setToast, hideToast: () => setToast(null)}),
    [],
  );

  return (
    <ToastActionsContext value={actions}>
      <ActiveToastContext value={toast}>{children}</ActiveToastContext>
    </ToastActionsContext>
  );
};

export default ToastProvider;
