import type { StorageCoordinator } from './types';

export const createStorageCoordinator = (): StorageCoordinator => {
  const channel = new BroadcastChannel('leeward-storage');
  return {
    runExclusive: async (lockName, task) => await navigator.locks.request(lockName, task),
    publishChange: (keys) => channel.postMessage(keys),
    subscribeToChanges: (listener) => {
      const handleMessage = (event: MessageEvent<string[]>) => void listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    }
  };
};
