import type { MailMessage } from '../../server/src/mail/mailer';

export const extractCode = ({ text }: MailMessage): string | undefined => text.match(/^\d{6}$/m)?.[0];
