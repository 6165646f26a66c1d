import {useContext, useEffect, useMemo, useRef} from 'react';
import {Keyboard} from 'react-native';
import ModalQueueContext from '~context/ModalQueueContext';

// An unmounted Modal fades out without onDismiss. This outlasts the fade.
const DISMISS_TIMEOUT_MS = 800;

/**
 * Delays a Modal until earlier ones are dismissed. iOS ignores a second
 * presentation, and that Modal then never shows or closes. Call `dequeueModal`
 * from `onDismiss`.
 */
export const useModalQueue = isOpen => {
  const {queue, setQueue} = useContext(ModalQueueContext);
  // A new entry for each opening, so that a reopened Modal waits for its own fade.
  const entry = useMemo(() => (isOpen ? {} : null), [isOpen]);
  const dequeueRef = useRef(null);

  useEffect(() => {
    if (!entry) {
      return undefined;
    }
    // A KeyboardAvoidingView does not avoid a keyboard that opened before it.
    Keyboard.dismiss();
    setQueue(entries => [...entries, entry]);
    return () => {
      dequeueRef.current = () =>
        setQueue(entries => entries.filter(other => other !== entry));
      setTimeout(dequeueRef.current, DISMISS_TIMEOUT_MS);
    };
  }, [entry, setQueue]);

  return {
    isVisible: queue[0] === entry,
    dequeueModal: () => dequeueRef.current?.(),
  };
};

export const useIsModalOpen = () =>
  useContext(ModalQueueContext).queue.length > 0;
