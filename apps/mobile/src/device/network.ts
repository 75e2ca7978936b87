import { addNetworkStateListener, type NetworkState } from 'expo-network';

export type Network = {
  /**
   * Calls back when the phone joins a network, which does not mean that our server answers.
   * Returns the way to stop listening.
   */
  onReconnect: (listener: () => void) => () => void;
};

const isSameNetwork = (first: NetworkState, second: NetworkState) =>
  first.type === second.type && first.isInternetReachable === second.isInternetReachable;

export const phoneNetwork: Network = {
  onReconnect(listener) {
    let last: NetworkState = {};
    // Android reports the same network again whenever its speed or signal changes.
    const subscription = addNetworkStateListener((state) => {
      if (state.isConnected && !isSameNetwork(state, last)) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
