import { extractCode } from '../../../dev/server/extractCode';
import type { MailMessage } from '../../../server/src/mail/mailer';

/** A Mailer that keeps its messages. Set `isAvailable` to false to simulate an outage. */
export const createTestMailbox = () => {
  const messages: MailMessage[] = [];
  const getLatestMessage = (email: string) => messages.findLast(({ to }) => to === email.trim().toLowerCase());

  const mailbox = {
    isAvailable: true,
    messages,
    getLatestMessage,
    /** Undefined if the latest message to `email` has no code. */
    getLatestCode: (email: string) => {
      const message = getLatestMessage(email);
      return message && extractCode(message);
    },
    send: async (message: MailMessage) => {
      if (!mailbox.isAvailable) throw new Error(`Connection refused while sending to ${message.to}.`);
      messages.push(message);
    }
  };
  return mailbox;
};

export const getWrongCode = (code?: string) => (code === '000000' ? '111111' : '000000');
