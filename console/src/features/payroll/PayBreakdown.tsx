import {
  type NamedPayLine,
  type PersonsPay,
  sumDecimals,
} from '@callmark/contract';
import type { ReactNode } from 'react';
import { TextLink } from '../../components/display/links';
import { StatusPill } from '../../components/display/StatusPill';
import { useLineName } from '../../components/pay/PayLines';
import { useT as useReviewT } from '../../components/reviews/locale';
import { useFormat } from '../../lib/format';
import { useT } from './locale';
import classes from './Payroll.module.css';

interface PayBreakdownProps {
  pay: PersonsPay;
  currency?: string;
}

function groupOf({ shiftId, kind }: NamedPayLine): string {
  return shiftId ?? (kind === 'expense' ? 'expenses' : 'otherPay');
}

/** One person's lines, under the shift that each is for. */
export function PayBreakdown({
  pay: { person, lines },
  currency,
}: PayBreakdownProps): React.JSX.Element {
  const t = useT();
  const reviewT = useReviewT();
  const format = useFormat();
  const lineName = useLineName();
  const leaders = new Map(lines.map(line => [groupOf(line), line]));

  function headingOf({
    shiftId,
    shiftTitle,
    date,
    kind,
  }: NamedPayLine): ReactNode {
    return shiftId && date ? (
      <TextLink
        c="inherit"
        fw="inherit"
        to="/timesheets/$shiftId/$talentId"
        params={{ shiftId, talentId: person.id }}
      >
        {format.day(date)} · {shiftTitle}
      </TextLink>
    ) : (
      t(kind === 'expense' ? 'expenses' : 'otherPay')
    );
  }

  function nameOf({ kind, name, category, date }: NamedPayLine): string {
    if (category && date) {
      return `${reviewT(`expense.categories.${category}`)}, ${format.day(date)}`;
    }
    return kind === 'expense' || kind === 'other'
      ? name
      : lineName({ kind, name });
  }

  /** A corrected rate changes no hours, so it has none to show. */
  function calculationOf({ hours, rate }: (typeof lines)[number]): string {
    if (!hours || Number(hours) === 0) {
      return '';
    }
    return (
      format.hours(hours) + (rate ? ` × ${format.rate(rate, currency)}` : '')
    );
  }

  return (
    <table className={classes.breakdown}>
      {Array.from(leaders, ([group, leader]) => (
        <tbody key={group}>
          <tr>
            <th scope="rowgroup" colSpan={3}>
              {headingOf(leader)}
            </th>
          </tr>
          {lines
            .filter(line => groupOf(line) === group)
            .map((line, index) => (
              <tr key={index}>
                <th scope="row">
                  {nameOf(line)}{' '}
                  {line.correction && (
                    <StatusPill tone="info">{t('correction')}</StatusPill>
                  )}
                </th>
                <td>{calculationOf(line)} </td>
                <td>{format.money(line.amount, currency)}</td>
              </tr>
            ))}
        </tbody>
      ))}
      <tfoot>
        <tr>
          <th scope="row">{t('grossTotal')}</th>
          <td colSpan={2}>
            {format.money(
              sumDecimals(lines.map(line => line.amount)),
              currency,
            )}
          </td>
        </tr>
      </tfoot>
    </table>
  );
}
