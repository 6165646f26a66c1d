import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import useAdapters from './useAdapters';
import useIsAppActive from './useIsAppActive';

/**
 * Asks for the camera once, and rereads the permission on each return to the
 * screen. `status` is pending, failed or the adapter's permission. `isVisible`
 * is true while the screen is focused and the app is active.
 */
const useCamera = () => {
  const {camera, settings} = useAdapters();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [permission, setPermission] = useState('pending');
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);

  const requestPermission = useCallback(async () => {
    hasPromptedRef.current = true;
    setPermission(await camera.requestPermission());
  }, [camera]);

  // The prompt itself deactivates the app, so asking on each return would loop.
  const readPermission = useCallback(async () => {
    const currentPermission = await camera.getPermission();
    if (currentPermission === 'undetermined' && !hasPromptedRef.current) {
      await requestPermission();
    } else {
      setPermission(currentPermission);
    }
  }, [camera, requestPermission]);

  useEffect(() => {
    if (isVisible) {
      setHasFailed(false);
      readPermission().catch(() => setHasFailed(true));
    }
  }, [isVisible, readPermission]);

  return {
    status: hasFailed ? 'failed' : permission,
    isVisible,
    requestPermission: () =>
      requestPermission().catch(() => setHasFailed(true)),
    openSettings: () => settings.openSettings().then(readPermission),
    reportFailure: () => setHasFailed(true),
    clearFailure: () => setHasFailed(false),
  };
};

export default useCamera;
