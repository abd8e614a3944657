import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../network.ts';

/** An unknown state counts as online, so that a request is attempted and reports its own failure. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetwork(): Network {
  return {
    subscribe(listener) {
      let isInitialStateNeeded = true;
      const subscription = addNetworkStateListener((state) => {
        isInitialStateNeeded = false;
        listener(isOnline(state));
      });
      void getNetworkStateAsync()
        .catch((): NetworkState => ({}))
        .then((state) => {
          if (isInitialStateNeeded) {
            listener(isOnline(state));
          }
        });
      return () => {
        isInitialStateNeeded = false;
        subscription.remove();
      };
    },
  };
}
