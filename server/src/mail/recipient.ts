import type { Language } from '@callmark/contract';
import { agencies } from '../agencies/tables';
import { talent } from '../talent/tables';
import type { Mail } from './mailer';
import { type Letter, MAIL_WORDING } from './wording';

interface Recipient {
  email: string;
  firstName: string;
  language: Language;
  agencyName: string;
}

/** Read when the mail is sent, so that it follows a corrected address. */
export const recipientColumns = {
  email: talent.email,
  firstName: talent.firstName,
  language: talent.language,
  agencyName: agencies.name,
};

export function mailTo(recipient: Recipient, letter: Letter): Mail {
  const { email, firstName, language, agencyName } = recipient;
  const greeting = MAIL_WORDING[language].greeting(firstName);
  return {
    to: email,
    subject: letter.subject,
    text: [greeting, ...letter.paragraphs, agencyName].join('\n\n'),
  };
}
