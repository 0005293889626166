import { createSyncScheduler } from './syncScheduler';

let synchronizeRecords, scheduler;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  synchronizeRecords = jest.fn().mockResolvedValue(undefined);
  scheduler = createSyncScheduler({ synchronizeRecords, onPhaseChange: () => undefined });
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  synchronizeRecords.mockClear();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('synchronizes once shortly after several edits', async () => {
  scheduler.scheduleSyncAfterEdit();
  scheduler.scheduleSyncAfterEdit();
  await jest.advanceTimersByTimeAsync(1000);
  expect(synchronizeRecords).toHaveBeenCalledTimes(1);
});

it('doubles the retry delay up to two minutes', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimesSec = [];
  synchronizeRecords.mockImplementation(async () => {
    attemptTimesSec.push(Date.now() / 1000);
    throw new Error('The server is unreachable.');
  });
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(400_000);
  expect(attemptTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 246, 366]);
});

it('reports a failure until a retry succeeds', async () => {
  synchronizeRecords.mockRejectedValueOnce(new Error('The server is unreachable.'));
  await scheduler.syncNow();
  expect(scheduler.getPhase()).toBe('failed');
  await jest.runAllTimersAsync();
  expect(scheduler.getPhase()).toBe('idle');
});

it('runs one more sync for all the calls that are made during a sync', async () => {
  await Promise.all([scheduler.syncNow(), scheduler.syncNow(), scheduler.syncNow()]);
  expect(synchronizeRecords).toHaveBeenCalledTimes(2);
});

it('leaves no timer running once it is stopped', () => {
  scheduler.scheduleSyncAfterEdit();
  scheduler.stop();
  expect(jest.getTimerCount()).toBe(0);
});
