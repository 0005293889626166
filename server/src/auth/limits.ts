import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import type { RateLimit } from '../rateLimits/rateLimiter';

// Each list starts with the limit for one e-mail address on one network. A client that exceeds it stops counting
// against the wider limits, so it cannot exhaust them for the owner of the address on another network.

export const getPasswordFailureLimits = (email: string, network: string): RateLimit[] => [
  { name: 'password_failures_per_client', subject: `${email} ${network}`, maximum: 10, windowMs: 15 * MINUTE_MS },
  { name: 'password_failures_per_network', subject: network, maximum: 500, windowMs: 15 * MINUTE_MS }
];

export const getPasswordChangeFailureLimits = (tokenHash: string): RateLimit[] => [
  { name: 'password_failures_per_session', subject: tokenHash, maximum: 10, windowMs: 15 * MINUTE_MS }
];

export const getMailLimits = (email: string, network: string): RateLimit[] => [
  { name: 'mail_per_client', subject: `${email} ${network}`, maximum: 5, windowMs: HOUR_MS },
  { name: 'mail_per_network', subject: network, maximum: 300, windowMs: HOUR_MS },
  { name: 'mail_per_email', subject: email, maximum: 20, windowMs: HOUR_MS }
];

export const getCodeFailureLimits = (email: string, network: string): RateLimit[] => [
  { name: 'code_failures_per_client', subject: `${email} ${network}`, maximum: 15, windowMs: DAY_MS },
  { name: 'code_failures_per_email', subject: email, maximum: 50, windowMs: DAY_MS }
];
