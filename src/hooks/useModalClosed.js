import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';

/** Calls `onClosed` on Android, where Modal never fires `onDismiss`. */
const useModalClosed = (isOpen, onClosed) => {
  const wasOpenRef = useRef(isOpen);

  useEffect(() => {
    if (Platform.OS === 'android' && wasOpenRef.current && !isOpen) {
      onClosed?.();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen, onClosed]);
};

export default useModalClosed;
