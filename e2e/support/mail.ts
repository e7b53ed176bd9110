import { expect } from '@playwright/test';
import type { Mailbox } from '../../dev/server/mailbox';

const CODE = /^[A-Z2-9]{8}$/m;

export function readMail({ letters }: Mailbox) {
  /** Waits for a letter, and takes it out so that the next call waits for another. */
  async function take(email: string, words = /./) {
    const find = () =>
      letters.find(
        ({ to, subject, text }) =>
          to === email && words.test(`${subject}\n${text}`),
      );
    await expect
      .poll(find, { message: `mail to ${email}`, intervals: [25] })
      .toBeDefined();
    return letters.splice(letters.indexOf(find()!), 1)[0]!;
  }

  return {
    take,
    takeCode: async (email: string) =>
      CODE.exec((await take(email, CODE)).text)![0],
  };
}
