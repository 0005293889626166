import { createMemoryDatabase } from '@/dev/server/stores/memoryDatabase';
import { createMemorySyncStore } from '@/dev/server/stores/syncStore';
import { handleSyncRequest } from '@/server/src/sync/handleSyncRequest';
import { createStorageCoordinator } from '@/services/storage/coordinator';
import { createSyncEngine } from '@/sync/createSyncEngine';

import { createMemoryStorage } from '../support/createMemoryStorage';

const DEFAULT_USER_ID = 'user-1';

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** The real device and server sync code in one process, on in-memory storage and a manual clock. */
export const createSyncWorld = () => {
  let idCount = 0;

  const world = {
    timeMs: Date.parse('2027-01-01T09:00:00.000Z'),
    store: createMemorySyncStore(createMemoryDatabase()),

    advanceMinutes: (minutes: number) => {
      world.timeMs += minutes * 60_000;
    },

    handleRequest: async (request, userId = DEFAULT_USER_ID) =>
      cloneJson(
        await handleSyncRequest(world.store, { now: () => new Date(world.timeMs) }, userId, cloneJson(request))
      ),

    listServerRecords: async (userId = DEFAULT_USER_ID) => (await world.store.exportUserData(userId)).records,

    /** Returns the function that restores the server to its current state, in a new epoch. */
    createBackup: async () => {
      const { records } = await world.store.listRecords(DEFAULT_USER_ID, { after: 0, upTo: Infinity });
      return async () => {
        world.store = createMemorySyncStore(createMemoryDatabase());
        await world.store.updateRecords(DEFAULT_USER_ID, { references: [], kinds: [] }, () => ({
          writtenRecords: records
        }));
      };
    },

    createDevice: ({ userId = DEFAULT_USER_ID, storage = createMemoryStorage(), clockSkewMs = 0 } = {}) => {
      const device = {
        storage,
        engine: null as ReturnType<typeof createSyncEngine>,
        sendRequest: (request) => world.handleRequest(request, userId),

        /** Drops all in-memory state, like a kill and a launch. */
        relaunch: () => {
          device.engine?.close();
          device.engine = createSyncEngine({
            userId,
            storage,
            coordinator: createStorageCoordinator(),
            sendRequest: (request) => device.sendRequest(request),
            getTime: () => world.timeMs + clockSkewMs,
            createId: () => `id-${++idCount}`
          });
        },

        syncNow: () => device.engine.scheduler.syncNow(),

        saveRecord: (kind, id, data, options = {}) => device.engine.writeRecords([{ kind, id, data, ...options }]),

        patchRecord: (kind, id, patch) =>
          device.engine.writeRecords([{ kind, id, update: (data) => data && { ...data, ...patch } }]),

        readRecords: async (kind) => {
          await device.engine.repository.loadKind(kind);
          return device.engine.repository.cache.getRecords(kind);
        },

        readRecord: async (kind, id) => (await device.readRecords(kind)).find((record) => record.id === id),

        readPendingRecords: async () => {
          await device.engine.repository.loadStatus();
          return device.engine.repository.cache.getPendingRecords();
        }
      };
      device.relaunch();
      return device;
    }
  };
  return world;
};

/** Synchronizes the devices one after another, twice, so that each has seen the others' changes. */
export const syncDevices = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.syncNow();
};
