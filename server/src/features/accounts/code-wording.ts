import { type Language, LIMITS } from '@callmark/contract';
import type { MailContent } from '../mail/wording';
import type { AccountKind } from './accounts';
import type { CodePurpose } from './codes';

type About = (agency: string) => string;

interface CodeWording {
  invited: About;
  newInvitationCode: About;
  openLink: Record<AccountKind, About>;
  orEnterCode: Record<AccountKind, string>;
  reset: About;
  enterResetCode: Record<AccountKind, About>;
  lasts: Record<CodePurpose, string>;
  notYou: string;
}

const en: CodeWording = {
  invited: agency => `${agency} has invited you to Callmark`,
  newInvitationCode: agency => `Your new invitation code for ${agency}`,
  openLink: {
    talent: agency =>
      `${agency} uses Callmark for shifts, check-ins and pay. To accept your invitation, install the Callmark app and open this link on your phone:`,
    staff: agency =>
      `${agency} has given you an account in its Callmark console. To accept your invitation, open this link and choose a password:`,
  },
  orEnterCode: {
    talent:
      'Or open the app, choose to accept an invitation, and enter this email address with this code:',
    staff: 'If you are asked for a code, enter this one:',
  },
  reset: agency => `Reset your Callmark password for ${agency}`,
  enterResetCode: {
    talent: agency =>
      `To choose a new password for your account with ${agency}, enter this code in Callmark:`,
    staff: agency =>
      `To choose a new password for your staff account with ${agency}, enter this code in the Callmark console:`,
  },
  lasts: {
    invitation: `It works once, for ${LIMITS.invitationDays} days.`,
    reset: `It works once, for ${LIMITS.resetCodeMinutes} minutes.`,
  },
  notYou:
    'If you did not ask for it, ignore this email: your password has not changed.',
};

const es: CodeWording = {
  invited: agency => `${agency} te ha invitado a Callmark`,
  newInvitationCode: agency => `Tu nuevo código de invitación de ${agency}`,
  openLink: {
    talent: agency =>
      `${agency} usa Callmark para los turnos, los fichajes y los pagos. Para aceptar tu invitación, instala la aplicación Callmark y abre este enlace en tu teléfono:`,
    staff: agency =>
      `${agency} te ha creado una cuenta en su consola de Callmark. Para aceptar tu invitación, abre este enlace y elige una contraseña:`,
  },
  orEnterCode: {
    talent:
      'O abre la aplicación, elige aceptar una invitación e introduce esta dirección de correo con este código:',
    staff: 'Si se te pide un código, introduce este:',
  },
  reset: agency => `Restablece tu contraseña de Callmark para ${agency}`,
  enterResetCode: {
    talent: agency =>
      `Para elegir una nueva contraseña para tu cuenta de ${agency}, introduce este código en Callmark:`,
    staff: agency =>
      `Para elegir una nueva contraseña para tu cuenta del equipo de ${agency}, introduce este código en la consola de Callmark:`,
  },
  lasts: {
    invitation: `Sirve una sola vez, durante ${LIMITS.invitationDays} días.`,
    reset: `Sirve una sola vez, durante ${LIMITS.resetCodeMinutes} minutos.`,
  },
  notYou:
    'Si no lo has pedido, ignora este correo: tu contraseña no ha cambiado.',
};

const CODE_WORDING: Record<Language, CodeWording> = { en, es };

interface CodeFacts {
  kind: AccountKind;
  purpose: CodePurpose;
  language: Language;
  agencyName: string;
  code: string;
  /** Null once the invitation has been accepted. Until then, a code that is asked for is worded as an invitation too. */
  invitationLink: string | null;
}

export function wordCodeMail(facts: CodeFacts): MailContent {
  const { kind, purpose, agencyName, code, invitationLink } = facts;
  const wording = CODE_WORDING[facts.language];
  if (invitationLink === null) {
    return {
      subject: wording.reset(agencyName),
      paragraphs: [
        wording.enterResetCode[kind](agencyName),
        code,
        `${wording.lasts[purpose]} ${wording.notYou}`,
      ],
    };
  }
  const subject =
    purpose === 'invitation' ? wording.invited : wording.newInvitationCode;
  return {
    subject: subject(agencyName),
    paragraphs: [
      wording.openLink[kind](agencyName),
      invitationLink,
      wording.orEnterCode[kind],
      code,
      wording.lasts[purpose],
    ],
  };
}
