import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import moment from 'moment';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/date-input/DateTimeInput';
import { Sheet } from '@/components/ui/Sheet';
import DateTimePicker from '@react-native-community/datetimepicker';

type Props = { initialDate: Date; onConfirm: (date: Date) => void; onClose: () => void };

export const ReminderTimePicker = ({ initialDate, onConfirm, onClose }: Props) => {
  const { t } = useTranslation(['settings', 'common']);
  const [selectedDate, setSelectedDate] = useState(initialDate);

  // Android's picker is a system dialog with its own buttons.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={selectedDate}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={t('reminder.time')} onClose={onClose}>
      <DateTimeInput label={t('reminder.time')} mode="time" value={selectedDate} onChange={setSelectedDate} />
      <Button
        label={t('common:actions.save')}
        isDisabled={!moment(selectedDate).isValid()}
        onPress={() => onConfirm(selectedDate)}
      />
    </Sheet>
  );
};
