import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../durations';
import { MailUnavailableError, type Mailer } from './mailer';

// Nodemailer's defaults are minutes long, and the app waits for 15 s.
const SMTP_TIMEOUT_MS = 7 * SECOND_MS;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

// The original message is dropped, because an SMTP reply can quote the recipient's address.
function throwMailError({ code, command, responseCode }: SmtpError): never {
  throw new MailUnavailableError(
    `SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`,
  );
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from }).catch(throwMailError);
    },
  };
}
