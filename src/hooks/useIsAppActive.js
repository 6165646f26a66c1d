import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const INACTIVE_STATES = ['background', 'inactive'];

const useIsAppActive = () => {
  const [appState, setAppState] = useState(AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return !INACTIVE_STATES.includes(appState);
};

export default useIsAppActive;
