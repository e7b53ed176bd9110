import type { Language } from '@callmark/contract';
import type { Mail } from '../../platform/mailer';
import { agencies } from '../agencies/tables';
import { talent } from '../talent/tables';
import { MAIL_WORDING, type MailContent } from './wording';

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

export function mailTo(recipient: Recipient, content: MailContent): Mail {
  const { email, firstName, language, agencyName } = recipient;
  const greeting = MAIL_WORDING[language].greeting(firstName);
  return {
    to: email,
    subject: content.subject,
    text: [greeting, ...content.paragraphs, agencyName].join('\n\n'),
  };
}
