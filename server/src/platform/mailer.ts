import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const TIMEOUT_MS = 15_000;
/**
 * A mail server may scan a message before it acknowledges it, and hanging up then sends it twice.
 * This stays under the two minutes after which a job counts as abandoned.
 */
const ACKNOWLEDGEMENT_MS = 90_000;

/** Null when no mail is set up. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) {
    return null;
  }
  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: ACKNOWLEDGEMENT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: Error) => {
        // A mail server's refusal quotes the address, and this error is logged.
        throw new Error(error.message.replace(/\S+@\S+/g, '<address>'));
      });
    },
  };
}
