import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import { fastify } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../../server/src/mail/mailer';

import { renderPage } from './renderPage';

type MailSink = { smtpUrl: string; inboxUrl: string; stop: () => Promise<void> };

const LOOPBACK_HOST = '127.0.0.1';

const renderMessage = ({ to, subject, text }: MailMessage) =>
  `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`;

/** Starts an SMTP server that delivers nothing, and a page that lists what it has received. */
export const startMailSink = async (onMessage: (message: MailMessage) => void): Promise<MailSink> => {
  const messages: MailMessage[] = [];

  const receiveMessage = async (source: string) => {
    const { to, subject = '', text = '' } = await PostalMime.parse(source);
    const message = { to: to?.[0]?.address ?? '', subject, text };
    messages.unshift(message);
    onMessage(message);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      readText(stream)
        .then(receiveMessage)
        .then(() => callback(), callback);
    }
  });
  smtpServer.on('error', (error) => console.error(`Mail sink connection failed: ${error.message}`));
  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(smtpListener, 'listening');

  const inbox = fastify({ forceCloseConnections: true });
  inbox.get('/', (_request, reply) => {
    const bodyHtml = messages.map(renderMessage).join('') || '<p>No mail yet. Reload after requesting a code.</p>';
    return reply.type('text/html').send(renderPage('Leeward dev inbox', bodyHtml));
  });

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpListener.address() as AddressInfo).port}`,
    inboxUrl: await inbox.listen({ host: LOOPBACK_HOST, port: 0 }),
    stop: async () => {
      await inbox.close();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    }
  };
};
