import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useNetworkStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

const storeNetworkState = ({ isConnected }: NetworkState) =>
  useNetworkStore.setState({ isOnline: isConnected !== false });

export const startNetworkMonitoring = async (): Promise<void> => {
  addNetworkStateListener(storeNetworkState);
  storeNetworkState(await getNetworkStateAsync());
};
