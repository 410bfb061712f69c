import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../../server/src/mail/mailer';

export const TEST_MAIL_FROM = 'Ridgenote <sign-in@ridgenote.test>';

export interface SmtpListener {
  url: string;
  /** The unread messages, oldest first. */
  messages: MailMessage[];
  /** While false, the listener refuses every recipient. */
  isAccepting: boolean;
  /** Returns the code in the newest unread message to `email`, and marks its messages as read. */
  takeSignInCode(email: string): string | undefined;
  close(): Promise<void>;
}

/** Starts a real SMTP server on a free loopback port. */
export async function startSmtpListener(): Promise<SmtpListener> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(listener.isAccepting ? null : new Error(`cannot deliver to ${address}`));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const recipients = session.envelope.rcptTo;
        listener.messages.push(
          ...recipients.map(({ address }) => ({ to: address, subject, text })),
        );
        callback(null);
      }, callback);
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  const listener: SmtpListener = {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages: [],
    isAccepting: true,
    takeSignInCode(email) {
      const recipient = email.trim().toLowerCase();
      const message = listener.messages.findLast(({ to }) => to === recipient);
      listener.messages = listener.messages.filter(({ to }) => to !== recipient);
      return message?.text.match(/\b\d{6}\b/)?.[0];
    },
    close: () => new Promise(resolve => server.close(() => resolve())),
  };
  return listener;
}
