import NetInfo from '@react-native-community/netinfo';

// The reachability probe polls a Google host, which says nothing about the API.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity = {
  // isConnected is null while unknown, which must not block a request.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
