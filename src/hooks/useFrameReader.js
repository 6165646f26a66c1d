import {useLayoutEffect, useState} from 'react';
import createScanFilter from '~domain/scanFilter';
import useStableCallback from './useStableCallback';

/**
 * Returns the camera's `readFrame`, which passes each accepted code to `onCode`
 * while `isEnabled`, and the scan filter's `allowRepeat`.
 */
const useFrameReader = (isEnabled, onCode) => {
  const [filter] = useState(createScanFilter);

  const readFrame = useStableCallback(codes => {
    const code = isEnabled && filter.readFrame(codes, Date.now());
    if (code) {
      onCode(code);
    }
  });

  useLayoutEffect(() => {
    if (isEnabled) {
      filter.resumeSuppression(Date.now());
    } else {
      filter.pauseSuppression(Date.now());
    }
  }, [isEnabled, filter]);

  return {readFrame, allowRepeat: filter.allowRepeat};
};

export default useFrameReader;
