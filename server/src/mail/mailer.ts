export type MailContent = { subject: string; text: string };
export type MailMessage = MailContent & { to: string };

export type Mailer = {
  /** Resolves once the mail server has accepted the message. */
  send: (message: MailMessage) => Promise<void>;
};
