import moment, { type MomentInput } from 'moment';
import { i18n } from '@/locales/i18n';

import 'moment/locale/es';

type DateFormat = 'weekdayAndDay' | 'day' | 'full' | 'fullWithTime';

/** Formats in the app's language. A moment keeps its own UTC offset; any other input uses the device's. */
export const formatDate = (date: MomentInput, format: DateFormat = 'full'): string =>
  moment(date)
    .locale(i18n.language)
    .format(i18n.t(`dateFormats.${format}`));
