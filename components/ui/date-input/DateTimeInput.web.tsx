import moment from 'moment';

import type { DateTimeInputProps } from './types';

const INPUTS_BY_MODE = {
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
  time: { type: 'time', format: moment.HTML5_FMT.TIME }
};

export const DateTimeInput = ({ label, mode, value, maximumDate, onChange }: DateTimeInputProps) => {
  const { type, format } = INPUTS_BY_MODE[mode];
  return (
    <input
      type={type}
      aria-label={label}
      value={moment(value).isValid() ? moment(value).format(format) : ''}
      max={maximumDate && moment(maximumDate).format(format)}
      onChange={({ target }) => onChange(moment(target.value, format, true).toDate())}
      className="min-h-12 rounded-control border border-outline bg-surface px-3.5 font-regular text-[1rem] text-ink"
    />
  );
};
