import { i18n } from '@/locales/i18n';
import { formatDate } from '@/utils/dates';
import { type EntryTime, getDayMoment, getEntryDay, getEntryMoment } from '@leeward/domain';

/** `today` is the value of useToday. */
export const formatEntryDay = (time: EntryTime, today: number): string => {
  const day = getEntryDay(time);
  if (day === today) return i18n.t('today', { ns: 'journal' });
  if (day === today - 1) return i18n.t('yesterday', { ns: 'journal' });
  const date = getDayMoment(day);
  return formatDate(date, date.isSame(getDayMoment(today), 'year') ? 'weekdayAndDay' : 'full');
};

/** `format` is a moment format. */
export const formatEntryTime = (time: EntryTime, format: string): string =>
  getEntryMoment(time).locale(i18n.language).format(format);
