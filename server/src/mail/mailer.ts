export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects with `MailUnavailableError` when the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}

export class MailUnavailableError extends Error {
  override readonly name = 'MailUnavailableError';
}
