import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import moment from 'moment';
import { describePushContract } from '@/test/support/describePushContract';

import { createLocalPush as createPhonePush } from './localPush.ts';
import { createLocalPush as createBrowserPush } from './localPush.web';

jest.mock('expo-linking', () => ({ createURL: (path) => `leeward://${path}`, openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn()
}));

afterEach(() => jest.useRealTimers());

describePushContract('phone', () => {
  const triggersById = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, trigger }) =>
    triggersById.set(identifier ?? Symbol(), trigger)
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(
    async (identifier) => void triggersById.delete(identifier)
  );
  return {
    push: createPhonePush(),
    setPermission: (granted) => Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted }),
    listNotificationTimes: () =>
      [...triggersById.values()].map(({ hour, minute }) => moment({ hour, minute }).format('HH:mm'))
  };
});

describePushContract('browser', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  const shownTimes = [];
  global.Notification = jest.fn(() => void shownTimes.push(moment().format('HH:mm')));
  return {
    push: createBrowserPush(),
    setPermission: (isGranted) => (Notification.requestPermission = async () => (isGranted ? 'granted' : 'denied')),
    listNotificationTimes: () => {
      jest.advanceTimersByTime(moment.duration(1, 'day').asMilliseconds());
      return shownTimes;
    }
  };
});

describe('on a phone', () => {
  test('uses the wall-clock trigger, which a daylight saving change does not shift', async () => {
    await createPhonePush().schedule('02:30');
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({
      type: 'daily',
      hour: 2,
      minute: 30
    });
  });

  test('creates the Android channel before it requests permission', async () => {
    await createPhonePush().requestPermission();
    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });

  test("opens today's card when the notification is tapped", () => {
    createPhonePush();
    const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
    handleTap();
    expect(openURL).toHaveBeenCalledWith('leeward://today');
  });
});
