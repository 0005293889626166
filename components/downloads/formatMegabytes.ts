import { i18n } from '@/locales/i18n';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MEGABYTES = 0.1;

export const formatMegabytes = (byteCount: number): string =>
  `${Math.max(MIN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE).toLocaleString(i18n.language, { maximumFractionDigits: 1 })} MB`;
