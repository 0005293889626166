import { RecordError } from '@leeward/domain';

import { INVARIANTS } from './invariants';
import { createKillableStorage } from './killableStorage';
import { expireSession, NETWORK_BEHAVIOURS } from './networkFaults';
import { createRandom } from './random';
import { createSyncWorld, syncDevices } from './syncWorld';
import { USER_ACTIONS } from './userActions';

const DEVICE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = 48 * 60 * 60 * 1000;
const KILL_PROBABILITY = 0.2;

/** Sends what is left, discards the relations that the server refuses, and pulls the result. */
const drainSyncQueues = async (devices) => {
  await syncDevices(...devices);
  for (const device of devices) {
    for (const { kind, id } of await device.readPendingRecords()) {
      if (kind === 'genogramRelation') await device.engine.recovery.discardRefusedChange({ kind, id });
    }
  }
};

/** Runs random edits and faults on three devices, ends the faults, and checks the invariants. */
export const runSimulation = async (seed: number) => {
  const random = createRandom(seed);
  const world = createSyncWorld();
  const history = { edits: [], answers: [] };
  const delayedRequests = [];
  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    world.createDevice({
      storage: createKillableStorage(),
      clockSkewMs: random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS)
    })
  );

  /** Runs `action`, which may be killed between any two writes. Returns true if it resolved. */
  const runKillable = async ({ storage, relaunch }, action) => {
    if (random.getBoolean(KILL_PROBABILITY)) storage.writesUntilKill = random.getInteger(0, random.pickItem([4, 16]));
    try {
      await action();
      return true;
    } catch (error) {
      if (error instanceof RecordError) return false;
      throw error;
    } finally {
      if (storage.writesUntilKill < 0) relaunch();
      storage.writesUntilKill = Infinity;
    }
  };

  const runUserAction = (device) => {
    world.advanceMinutes(1);
    return random.pickItem(USER_ACTIONS)({ device, history, random, world, runKillable });
  };

  // A run has restores or 401s. Together they can remove both the server's and the device's copy of a record.
  const hasRestores = random.getBoolean(0.25);
  const networkBehaviours = hasRestores ? NETWORK_BEHAVIOURS : [...NETWORK_BEHAVIOURS, expireSession];
  let restoreBackup = await world.createBackup();

  // Signing in needs a connection, so every device has synchronized once.
  await syncDevices(...devices);
  for (const device of devices) {
    device.sendRequest = (request) =>
      random.pickItem(networkBehaviours)({ world, device, delayedRequests, runUserAction }, request);
  }

  for (let remainingStepCount = random.getInteger(10, 90); remainingStepCount > 0; remainingStepCount--) {
    const device = random.pickItem(devices);
    await device.engine.repository.loadLatestEntry();
    await (random.getBoolean() ? runUserAction(device) : runKillable(device, device.syncNow));
    if (hasRestores && random.getBoolean(0.05)) restoreBackup = await world.createBackup();
    if (hasRestores && random.getBoolean(0.03)) await restoreBackup();
    if (delayedRequests.length > 0 && random.getBoolean(0.1)) {
      await world.handleRequest(random.pickItem(delayedRequests));
    }
  }

  for (const device of devices) device.sendRequest = world.handleRequest;
  await drainSyncQueues(devices);

  const serverRecords = await world.listServerRecords();
  for (const expectInvariant of INVARIANTS) await expectInvariant({ devices, history, serverRecords });
};
