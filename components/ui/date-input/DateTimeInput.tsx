import { COLORS } from '@/constants/tokens';
import { useLocale } from '@/hooks/useLocale';
import DateTimePicker from '@react-native-community/datetimepicker';

import type { DateTimeInputProps } from './types';

/** iOS. The wheels fit the smallest phone; the inline calendar needs more than its width. */
export const DateTimeInput = ({ mode, value, maximumDate, onChange }: DateTimeInputProps) => (
  <DateTimePicker
    mode={mode}
    display="spinner"
    themeVariant="dark"
    textColor={COLORS.ink}
    locale={useLocale()}
    value={value}
    maximumDate={maximumDate}
    onValueChange={(_event, date) => onChange(date)}
    style={{ alignSelf: 'center' }}
  />
);
