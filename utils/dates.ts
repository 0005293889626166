import { getCalendars } from 'expo-localization';
import moment, { type LongDateFormatSpec, type MomentInput } from 'moment';
import { i18n } from '@/locales/i18n';

import 'moment/locale/es';

type DateFormat = 'weekdayAndDay' | 'day' | 'full' | 'fullWithTime' | 'time';

// moment's English always uses the 12-hour clock.
if (getCalendars()[0].uses24hourClock) {
  moment.updateLocale('en', { longDateFormat: { LT: 'HH:mm' } as LongDateFormatSpec });
}

/** Formats in the app's language. A moment keeps its own UTC offset; any other input uses the device's. */
export const formatDate = (date: MomentInput, format: DateFormat = 'full'): string =>
  moment(date)
    .locale(i18n.language)
    .format(i18n.t(`dateFormats.${format}`));
