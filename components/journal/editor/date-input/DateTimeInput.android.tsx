import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/utils/dates';
import calendarIcon from '@iconify-icons/mdi/calendar-blank-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DateTimeInputProps } from './types';

/** Android has one dialog for the date and one for the time. Each keeps the other's part of `value`. */
export const DateTimeInput = ({ value, maximumDate, onChange }: DateTimeInputProps) => {
  const { t } = useTranslation('journal');
  const openDialog = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({ mode, value, maximumDate, onValueChange: (_event, date) => onChange(date) });

  return (
    <ListGroup>
      <ListRow
        icon={calendarIcon}
        title={t('editor.date')}
        subtitle={formatDate(value)}
        onPress={() => openDialog('date')}
      />
      <ListRow
        icon={clockIcon}
        title={t('editor.time')}
        subtitle={formatDate(value, 'time')}
        onPress={() => openDialog('time')}
      />
    </ListGroup>
  );
};
