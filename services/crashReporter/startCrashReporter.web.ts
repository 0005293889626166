import type { CrashReporter } from './types';

/** Crashlytics has no browser SDK, so the web app sends no crash reports. */
export const startCrashReporter = (): CrashReporter | undefined => undefined;
