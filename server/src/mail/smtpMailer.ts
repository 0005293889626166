import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

// Nodemailer's default timeouts are minutes long, and a user is waiting for the reply.
const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const createSmtpMailer = (smtpUrl: string, sender: string): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS
  });

  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from: sender });
    }
  };
};
