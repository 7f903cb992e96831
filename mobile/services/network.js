import NetInfo from '@react-native-community/netinfo';

// Its reachability test would call a third party. Only the server's own replies count.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
