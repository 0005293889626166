import moment from 'moment';
import { i18n } from '@/locales/i18n';
import type { Push } from '@/services/push';

const getDelayMs = (time: string) => {
  const timeToday = moment(time, moment.HTML5_FMT.TIME);
  return (timeToday.isAfter() ? timeToday : timeToday.add(1, 'day')).diff(moment());
};

const showNotification = () => {
  // The tag merges the notifications of several open tabs into one.
  const notification = new Notification(i18n.t('appName'), {
    body: i18n.t('settings:reminder.notification'),
    tag: 'daily-reminder'
  });
  notification.onclick = () => {
    window.focus();
    window.location.assign('/today');
  };
};

/** A page cannot schedule a notification, so this one appears only while a tab is open. */
export const createLocalPush = (): Push => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const schedule = async (time: string) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      showNotification();
      void schedule(time);
    }, getDelayMs(time));
  };

  return {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    schedule,
    cancel: async () => clearTimeout(timer)
  };
};
