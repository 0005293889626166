import { i18n } from '@/locales/i18n';
import { formatDate } from '@/utils/dates';
import { type EntryTime, getDayMoment, getEntryDay, getEntryMoment } from '@leeward/domain';

import 'moment/locale/es';

/** `today` is the value of useToday. */
export const formatEntryDay = (time: EntryTime, today: number): string => {
  const day = getEntryDay(time);
  if (day === today) return i18n.t('today', { ns: 'journal' });
  if (day === today - 1) return i18n.t('yesterday', { ns: 'journal' });
  const date = getDayMoment(day);
  return formatDate(date, date.isSame(getDayMoment(today), 'year') ? 'weekdayAndDay' : 'full');
};

export const formatEntryTime = (time: EntryTime): string => formatDate(getEntryMoment(time), 'time');

/** `format` is a moment format that suits every language. */
export const formatEntryDatePart = (time: EntryTime, format: string): string =>
  getEntryMoment(time).locale(i18n.language).format(format);
