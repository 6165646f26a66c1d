import {useEffect, useRef} from 'react';
import {useRefusalMessages} from './useLists';
import useToast from './useToast';

/** Shows a toast whenever the server refuses another list edit. */
const useListRefusalToast = () => {
  const {showToast} = useToast();
  const refusalCount = useRefusalMessages().length;
  const previousCountRef = useRef(refusalCount);

  useEffect(() => {
    if (refusalCount > previousCountRef.current) {
      showToast({message: "A list change couldn't be saved. See Lists."});
    }
    previousCountRef.current = refusalCount;
  }, [refusalCount, showToast]);
};

export default useListRefusalToast;
