import { useTranslation } from 'react-i18next';
import { formatDate } from '@/utils/dates';
import calendarIcon from '@iconify-icons/mdi/calendar-blank-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

import type { DateTimeInputProps } from './types';

/** Android has one dialog for the date and one for the time. Each keeps the other's part of `value`. */
export const DateTimeInput = ({ mode, value, maximumDate, onChange }: DateTimeInputProps) => {
  const { t } = useTranslation();
  const openDialog = (dialogMode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      maximumDate,
      onValueChange: (_event, date) => onChange(date)
    });

  return (
    <ListGroup>
      {mode === 'datetime' && (
        <ListRow
          icon={calendarIcon}
          title={t('date')}
          subtitle={formatDate(value)}
          onPress={() => openDialog('date')}
        />
      )}
      <ListRow
        icon={clockIcon}
        title={t('time')}
        subtitle={formatDate(value, 'time')}
        onPress={() => openDialog('time')}
      />
    </ListGroup>
  );
};
