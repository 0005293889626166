import { createURL, openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import moment from 'moment';
import { i18n } from '@/locales/i18n';
import type { Push } from '@/services/push';

// Scheduling under an existing identifier replaces that notification, so there is never more than one.
const REMINDER_ID = 'daily-reminder';

export const createLocalPush = (): Push => {
  Notifications.addNotificationResponseReceivedListener(() => void openURL(createURL('today')));

  return {
    requestPermission: async () => {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: i18n.t('settings:reminder.title'),
        importance: Notifications.AndroidImportance.DEFAULT
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    schedule: async (time) => {
      const clockTime = moment.utc(time, moment.HTML5_FMT.TIME);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title: i18n.t('appName'), body: i18n.t('settings:reminder.notification') },
        // The daily trigger follows the wall clock across daylight saving changes.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour: clockTime.hour(),
          minute: clockTime.minute()
        }
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)
  };
};
