import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from './settings';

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

const TLS_ADVICE =
  'Nothing was sent, since the mail server gave no encrypted connection. Turn on STARTTLS there or use smtps://. For a relay on a network that you trust, add ?requireTLS=false to SMTP_URL.';

/** Mail carries codes that open accounts, so it leaves this machine in the clear only if the address says so. */
function needsTls({ hostname, searchParams }: URL): boolean {
  return !isLoopback(hostname) && searchParams.get('requireTLS') !== 'false';
}

function wordFailure(
  error: Error & { code?: string; response?: string },
): string {
  // A mail server's refusal quotes the address, and this is logged.
  const reason = error.message.replace(/\S+@\S+/g, '<address>');
  const refusedTls = error.code === 'ETLS' && error.response;
  return refusedTls ? `${TLS_ADVICE} (${reason})` : reason;
}

/** Null when no mail is set up. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) {
    return null;
  }
  const transport = createTransport(
    {
      url: SMTP_URL,
      requireTLS: needsTls(new URL(SMTP_URL)),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: ACKNOWLEDGEMENT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: Error) => {
        throw new Error(wordFailure(error));
      });
    },
  };
}
