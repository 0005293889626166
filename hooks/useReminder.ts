import { useEffect } from 'react';
import { create } from 'zustand';
import { getServices } from '@/services/registry';
import { useMutation } from '@tanstack/react-query';

import { saveProfile } from './useAccount';
import { useLocale } from './useLocale';
import { useUser } from './useSession';

const usePermissionStore = create(() => ({ isDenied: false }));

const requestPermission = async () => {
  const isGranted = (await getServices().push?.requestPermission()) ?? false;
  usePermissionStore.setState({ isDenied: !isGranted });
  return isGranted;
};

/** Keeps the device's one schedule equal to the account's reminder time, and cancels it without a session. */
export const useReminderLifecycle = (): void => {
  const reminderTime = useUser()?.dailyReminderTime ?? null;
  // The notification's text is fixed when it is scheduled.
  const locale = useLocale();
  const isPermissionDenied = usePermissionStore((permission) => permission.isDenied);

  useEffect(() => {
    const { push } = getServices();
    let isCurrent = true;
    const updateSchedule = async () => {
      if (reminderTime === null) await push?.cancel();
      else if (!isPermissionDenied && (await requestPermission()) && isCurrent) await push?.schedule(reminderTime);
    };
    void updateSchedule();
    return () => {
      isCurrent = false;
    };
  }, [reminderTime, locale, isPermissionDenied]);
};

export const useReminder = () => {
  const accountTime = useUser()?.dailyReminderTime ?? null;
  const isPermissionDenied = usePermissionStore((permission) => permission.isDenied);
  const { mutate: setReminderTime, error } = useMutation({
    mutationFn: async (dailyReminderTime: string | null) => {
      if (dailyReminderTime === null || (await requestPermission())) await saveProfile({ dailyReminderTime });
    }
  });

  const isAvailable = getServices().push !== undefined;
  const reminderTime = isAvailable && !isPermissionDenied ? accountTime : null;
  return { isAvailable, isPermissionDenied, reminderTime, setReminderTime, error };
};
