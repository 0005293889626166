import { useTranslation } from 'react-i18next';
import moment from 'moment';

import type { DateTimeInputProps } from './types';

const INPUT_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL;

export const DateTimeInput = ({ value, maximumDate, onChange }: DateTimeInputProps) => {
  const { t } = useTranslation('journal');
  return (
    <input
      type="datetime-local"
      aria-label={t('editor.dateAndTime')}
      value={moment(value).isValid() ? moment(value).format(INPUT_FORMAT) : ''}
      max={moment(maximumDate).format(INPUT_FORMAT)}
      onChange={({ target }) => onChange(moment(target.value, INPUT_FORMAT, true).toDate())}
      className="min-h-12 rounded-control border border-outline bg-surface px-3.5 font-regular text-[1rem] text-ink"
      style={{ colorScheme: 'dark' }}
    />
  );
};
