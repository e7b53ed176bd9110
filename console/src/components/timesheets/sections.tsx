import {
  type HoursQuery,
  type NamedTimesheet,
  subtractDecimals,
  type TimesheetEvidence,
} from '@callmark/contract';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { TextLink } from '../display/links';
import { StatusPill } from '../display/StatusPill';
import { Section } from '../layout/Section';
import { PayLines } from '../pay/PayLines';
import { useT } from './locale';
import { useSpanWords } from './span-words';
import classes from './TimesheetDecision.module.css';

// Each of these is left out where it has nothing to show.

const QUERY_TONES = {
  open: 'warning',
  approved: 'accent',
  rejected: 'muted',
} as const;

export function Queries({ queries }: { queries: HoursQuery[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    queries.length > 0 && (
      <Section title={t('query.title')}>
        <ul className={classes.list}>
          {queries.map(query => (
            <li key={query.id} className={classes.words}>
              <Group gap="xs">
                <strong>
                  {format.times(query.startAt, query.endAt)} ·{' '}
                  {format.hours(query.hours)}
                </strong>
                <StatusPill tone={QUERY_TONES[query.status]}>
                  {t(`query.${query.status}`)}
                </StatusPill>
              </Group>
              {query.note && <q>{query.note}</q>}
              {query.reviewerNote && (
                <Text inherit c="dimmed">
                  {t('query.answer', { note: query.reviewerNote })}
                </Text>
              )}
            </li>
          ))}
        </ul>
      </Section>
    )
  );
}

export function OtherWork({ others }: { others: NamedTimesheet[] }): ReactNode {
  const t = useT();
  const can = useCan();
  const spanWords = useSpanWords();
  return (
    others.length > 0 && (
      <Section title={t('overlapping')}>
        <ul className={classes.list}>
          {others.map(({ shift, shiftId, talentId, ...other }) => (
            <li key={shiftId} className={classes.words}>
              {can('timesheets') ? (
                <TextLink
                  to="/timesheets/$shiftId/$talentId"
                  params={{ shiftId, talentId }}
                >
                  {shift.title}
                </TextLink>
              ) : (
                <strong>{shift.title}</strong>
              )}
              {(
                [
                  ['planned', shift.callTime, shift.endTime],
                  ['clocked', other.checkInAt, other.checkOutAt],
                  ['paid', other.startAt, other.endAt],
                ] as const
              ).map(([name, start, end]) => (
                <Text key={name} inherit c="dimmed">
                  {t(`times.${name}`)}:{' '}
                  {spanWords(start, end) || t('times.nothing')}
                </Text>
              ))}
            </li>
          ))}
        </ul>
      </Section>
    )
  );
}

export function Earnings({
  evidence: { shift, timesheet },
}: {
  evidence: TimesheetEvidence;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  if (!can('confidential') || !timesheet) {
    return null;
  }
  const { lines, total, owed, onPayment } = timesheet;
  return (
    (lines.length > 0 || onPayment) && (
      <Section
        title={t('pay.title')}
        description={t(`pay.${shift.payUnit}`, {
          rate: format.money(shift.payRate),
        })}
      >
        <PayLines lines={lines} totalLabel={t('pay.total')} />
        {onPayment && (
          <Text size="sm" c="dimmed">
            {t(Number(owed) === 0 ? 'pay.onPayment' : 'pay.correction', {
              amount: format.money(subtractDecimals(total, owed)),
              owed: format.money(owed),
            })}
          </Text>
        )}
      </Section>
    )
  );
}
