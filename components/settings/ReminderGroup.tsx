import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import moment from 'moment';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useReminder } from '@/hooks/useReminder';
import { formatDate } from '@/utils/dates';
import bellIcon from '@iconify-icons/mdi/bell-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';

import { ReminderTimePicker } from './ReminderTimePicker';

const TIME_FORMAT = 'HH:mm';
const DEFAULT_REMINDER_TIME = '09:00';

const PermissionGuidance = () => {
  const { t } = useTranslation('settings');
  const isBrowser = Platform.OS === 'web';
  return (
    <View className="gap-3 p-4">
      <Text role="alert" variant="small" color="lamp">
        {t(isBrowser ? 'reminder.deniedInBrowser' : 'reminder.denied')}
      </Text>
      {!isBrowser && (
        <Button
          variant="secondary"
          isCompact
          label={t('reminder.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
};

export const ReminderGroup = () => {
  const { t } = useTranslation('settings');
  const { isAvailable, isPermissionDenied, reminderTime, setReminderTime, error } = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const confirmTime = (date: Date) => {
    setIsPickerOpen(false);
    setReminderTime(moment(date).format(TIME_FORMAT));
  };

  if (!isAvailable) {
    return <RowCard icon={bellIcon} title={t('reminder.title')} subtitle={t('reminder.unavailable')} />;
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={bellIcon}
          title={t('reminder.title')}
          subtitle={t('reminder.subtitle')}
          isOn={reminderTime !== null}
          onChange={(isOn) => setReminderTime(isOn ? DEFAULT_REMINDER_TIME : null)}
        />
        {reminderTime !== null && (
          <ListRow
            icon={clockIcon}
            title={t('reminder.time')}
            subtitle={formatDate(moment(reminderTime, TIME_FORMAT), 'time')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {isPermissionDenied && <PermissionGuidance />}
      </ListGroup>
      <ErrorNotice error={error} />
      {isPickerOpen && reminderTime !== null && (
        <ReminderTimePicker
          initialDate={moment(reminderTime, TIME_FORMAT).toDate()}
          onConfirm={confirmTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
