import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribe = listener => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

const useIsOnline = () => useSyncExternalStore(subscribe, getSnapshot);

export default useIsOnline;
