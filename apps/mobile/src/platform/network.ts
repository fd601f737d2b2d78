import { addNetworkStateListener } from 'expo-network';
import type { NetworkMonitor } from '@/services/device-services';

export const network: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is false on a local network that can still reach a self-hosted server.
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
