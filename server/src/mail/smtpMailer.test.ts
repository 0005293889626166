import { createTransport } from 'nodemailer';

import { createSmtpMailer } from './smtpMailer';

jest.mock('nodemailer', () => ({ createTransport: jest.fn(jest.requireActual('nodemailer').createTransport) }));

test.each([
  ['smtp://user:password@mail.example:587', true],
  ['smtp://localhost.example', true],
  ['smtp://localhost:25', false],
  ['smtp://127.0.0.1:25', false],
  ['smtp://[::1]:25', false]
])('the transport for %s has requireTLS %s', (smtpUrl, isTlsRequired) => {
  createSmtpMailer(smtpUrl, 'hello@example.com');
  expect(createTransport.mock.results[0].value.options.requireTLS).toBe(isTlsRequired);
});
