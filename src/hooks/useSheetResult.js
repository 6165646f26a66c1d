import {useRef, useState} from 'react';

/**
 * State of a Sheet that opens on mount. Once it has closed, `onClosed` receives
 * the value passed to `closeWithResult`, or null if the user dismissed it.
 */
const useSheetResult = onClosed => {
  const [isOpen, setIsOpen] = useState(true);
  const resultRef = useRef(null);

  return {
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      onClosed: () => onClosed(resultRef.current),
    },
    closeWithResult: result => {
      resultRef.current = result;
      setIsOpen(false);
    },
  };
};

export default useSheetResult;
