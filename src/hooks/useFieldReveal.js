import {useContext, useEffect, useRef} from 'react';
import FieldRevealContext from '~context/FieldRevealContext';

/**
 * Keeps a field in view while it has focus, and when `error` appears.
 * Attach `fieldRef` to the field's outer view.
 */
const useFieldReveal = error => {
  const scrollView = useContext(FieldRevealContext);
  const fieldRef = useRef(null);

  useEffect(() => {
    if (error) {
      scrollView?.revealInvalidField(fieldRef);
    }
  }, [error, scrollView]);

  return {
    fieldRef,
    reportFocus: () => scrollView?.trackFocusedField(fieldRef),
    reportBlur: () => scrollView?.releaseFocusedField(fieldRef),
  };
};

export default useFieldReveal;
