import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state and every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe would contact a third party; only the link state is needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
