import { addNetworkStateListener } from 'expo-network';

export type Network = {
  /**
   * Calls back when the phone joins a network, which does not mean that our server answers.
   * Returns the way to stop listening.
   */
  onReconnect: (listener: () => void) => () => void;
};

export const phoneNetwork: Network = {
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
