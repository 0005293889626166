import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import moment from 'moment';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import DateTimePicker from '@react-native-community/datetimepicker';

import { TIME_FORMAT, type TimePickerProps } from './types';

export const TimePicker = ({ time, onConfirm, onClose }: TimePickerProps) => {
  const { t } = useTranslation(['settings', 'common']);
  const [selectedDate, setSelectedDate] = useState(() => moment(time, TIME_FORMAT).toDate());
  const confirmDate = (date: Date) => onConfirm(moment(date).format(TIME_FORMAT));

  // Android's picker is a system dialog with its own buttons. iOS's is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={selectedDate}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet isOpen title={t('reminder.time')} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant="dark"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('common:actions.save')} onPress={() => confirmDate(selectedDate)} />
    </Sheet>
  );
};
