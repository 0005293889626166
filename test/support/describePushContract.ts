import type { Push } from '@/services/push';

type PushHarness = {
  push: Push;
  /** Sets how the platform answers the next permission request. */
  setPermission: (isGranted: boolean) => void;
  /** Returns the local "HH:mm" of each notification that the platform shows in the next 24 hours. */
  listNotificationTimes: () => string[] | Promise<string[]>;
};

/** The behavior that the app expects of any Push adapter. */
export const describePushContract = (adapterName: string, createHarness: () => PushHarness) =>
  describe(`Push contract: ${adapterName}`, () => {
    test.each([true, false])('requestPermission resolves to the answer %s', async (isGranted) => {
      const { push, setPermission } = createHarness();
      setPermission(isGranted);
      expect(await push.requestPermission()).toBe(isGranted);
    });

    test('three changes of the time leave one notification, at the last time', async () => {
      const { push, listNotificationTimes } = createHarness();
      for (const time of ['07:00', '21:15', '08:05']) await push.schedule(time);
      expect(await listNotificationTimes()).toEqual(['08:05']);
    });

    test('cancel removes the schedule', async () => {
      const { push, listNotificationTimes } = createHarness();
      await push.schedule('09:00');
      await push.cancel();
      expect(await listNotificationTimes()).toEqual([]);
    });

    test('cancel without a schedule succeeds', async () => {
      await expect(createHarness().push.cancel()).resolves.toBeUndefined();
    });
  });
