import { createFormat, type Format, type Payment } from '@callmark/contract';
import type { Response } from 'express';
import type { Caller } from '../../platform/caller';
import type { Database } from '../../platform/db/database';
import { readRecord } from '../../platform/lists/records';
import { paymentList } from '../payments/records';
import { readAccount } from '../talent/profiles';
import { readLines } from './lines';
import { drawPdf } from './pdf';
import { sectionsOf } from './statement-lines';
import { type Labelled, layOut, type Statement } from './statement-page';
import { STATEMENT_WORDING } from './statement-wording';
import { isExpense, isWages, sumOf } from './totals';

/** Where these are paid, paper is Letter and not A4. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

function datesOf(payment: Payment, format: Format): Labelled[] {
  const words = STATEMENT_WORDING[format.language];
  const { periodStart, periodEnd, paidAt, payDate } = payment;
  const days = [...new Set([periodStart, periodEnd])];
  const period: Labelled = [
    words.period,
    days.map(day => format.day(day, 'dated')).join(' – '),
  ];
  if (paidAt) {
    return [period, [words.paid, format.date(paidAt, 'dated')]];
  }
  return payDate
    ? [period, [words.due, format.day(payDate, 'dated')]]
    : [period, [words.status, words.pending]];
}

async function statementOf(db: Database, payment: Payment): Promise<Statement> {
  const { agency, profile } = await readAccount(db, payment.talentId);
  const lines = await readLines(db, payment);
  const { language, payrollRef } = profile;
  const words = STATEMENT_WORDING[language];
  const format = createFormat(language, agency.timezone);
  const money = (amount: string): string =>
    format.money(amount, payment.currency);
  const subtotals: Labelled[] = [
    [words.wages, money(sumOf(lines.filter(isWages), 'amount'))],
    [words.expenses, money(sumOf(lines.filter(isExpense), 'amount'))],
  ];
  const reference: Labelled[] = payrollRef
    ? [[words.payrollRef, payrollRef]]
    : [];

  return {
    words,
    language,
    paper: LETTER_CURRENCIES.includes(agency.currency) ? 'LETTER' : 'A4',
    paymentId: payment.id,
    agencyName: agency.name,
    agencyContact: [agency.phone, agency.email].filter(Boolean).join(' · '),
    personName: `${profile.firstName} ${profile.lastName}`,
    facts: [...datesOf(payment, format), ...reference],
    sections: sectionsOf(lines, format, payment.currency),
    subtotals: lines.some(isExpense) ? subtotals : [],
    total: money(payment.gross),
  };
}

/** In the person's language, whoever asks. */
export async function sendStatement(
  db: Database,
  caller: Caller,
  paymentId: string,
  response: Response,
): Promise<void> {
  const payment = await readRecord(db, paymentList, caller, paymentId);
  const pdf = await drawPdf(layOut(await statementOf(db, payment)));
  response.attachment(`statement-${payment.periodEnd}.pdf`).send(pdf);
}
