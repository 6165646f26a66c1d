import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import SessionContext from '~context/SessionContext';
import useAdapters from '~hooks/useAdapters';
import createSessionManager from './createSessionManager';

/** Renders nothing, under the splash, until the device's data is restored. */
const SessionProvider = ({children}) => {
  const adapters = useAdapters();
  const [manager] = useState(() => createSessionManager(adapters));
  const snapshot = useSyncExternalStore(manager.subscribe, manager.getSnapshot);

  useEffect(() => {
    manager.restoreSession();
    return manager.dispose;
  }, [manager]);

  useEffect(
    () =>
      adapters.connectivity.subscribe(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [adapters],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const session = useMemo(() => ({...snapshot, manager}), [snapshot, manager]);

  if (!snapshot) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={manager.queryClient}>
        <Provider store={snapshot.store}>{children}</Provider>
      </QueryClientProvider>
    </SessionContext>
  );
};

export default SessionProvider;
