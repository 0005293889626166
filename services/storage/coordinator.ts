import type { StorageCoordinator } from './types';

/** A phone runs one instance of the app, so a lock is a promise queue and there is no instance to notify. */
export const createStorageCoordinator = (): StorageCoordinator => {
  const queueTails = new Map<string, Promise<unknown>>();
  return {
    runExclusive: (lockName, task) => {
      const result = Promise.resolve(queueTails.get(lockName)).then(task);
      queueTails.set(lockName, Promise.allSettled([result]));
      return result;
    },
    publishChange: () => undefined,
    subscribeToChanges: () => () => undefined
  };
};
