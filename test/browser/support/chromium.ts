import { execFileSync } from 'node:child_process';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync']
};

export const CONTEXT_OPTIONS = { viewport: PHONE_VIEWPORT, locale: 'en-GB', serviceWorkers: 'block' } as const;
