import { i18n, NAMESPACES } from '@/locales/i18n';

/** Translates an error code. Each feature lists its own codes under `errors` in its namespace. */
export const translateErrorCode = (code: string): string =>
  i18n.t(`errors.${code}`, { ns: ['common', ...NAMESPACES], defaultValue: i18n.t('errors.unknown') });

export const getErrorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : 'unknown';

export const getErrorMessage = (error: unknown): string => translateErrorCode(getErrorCode(error));
