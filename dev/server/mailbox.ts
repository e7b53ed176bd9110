import type { Mail, Mailer } from '../../server/src/platform/mailer';

export interface Letter extends Mail {
  id: string;
  sentAt: number;
}

export interface Mailbox extends Mailer {
  /** Newest first. */
  letters: Letter[];
}

/** Keeps the server's mail in memory instead of sending it. */
export function createMailbox(): Mailbox {
  const letters: Letter[] = [];
  return {
    letters,
    async send(mail) {
      letters.unshift({ ...mail, id: crypto.randomUUID(), sentAt: Date.now() });
    },
  };
}
