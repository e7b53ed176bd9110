import {
  type Attendance,
  checkInRadiusOf,
  MAX_ACCURACY_M,
  MINUTE_MS,
  type RefusedAttendance,
  type TimesheetEvidence,
  toMs,
} from '@callmark/contract';
import { Button, Group, Text } from '@mantine/core';
import { LogIn, LogOut } from 'lucide-react';
import { useFormat } from '../../lib/format';
import { useSession } from '../../lib/session';
import { StatusPill } from '../display/StatusPill';
import { FileThumbnail } from '../files/FileThumbnail';
import { Section } from '../layout/Section';
import { useT } from './locale';
import classes from './TimesheetDecision.module.css';

type Kind = RefusedAttendance['kind'];

interface Clocking extends Pick<
  RefusedAttendance,
  'kind' | 'at' | 'distanceM' | 'accuracyM' | 'photoKey' | 'note'
> {
  /** Of one that is not on the attendance record: why not. */
  code?: RefusedAttendance['code'];
  receivedAt?: string | null;
}

interface ClockingsProps {
  evidence: TimesheetEvidence;
  /** The reader wants a refused or second clocking's time to be the paid one. */
  onUse: (kind: Kind, at: string) => void;
}

const ICONS = { check_in: LogIn, check_out: LogOut };
const WORDED_CODES = [
  'outside_window',
  'not_booked',
  'not_checked_in',
  'check_out_too_early',
  'invalid',
] as const;
/** Heard any later than this, a clocking was made offline. */
const PROMPT_MS = 10 * MINUTE_MS;

function clockingsOn(record: Attendance): Clocking[] {
  const sides = [
    ['check_in', 'checkIn'],
    ['check_out', 'checkOut'],
  ] as const;
  return sides.flatMap(([kind, side]) => {
    const at = record[`${side}At`];
    return at
      ? {
          kind,
          at,
          distanceM: record[`${side}DistanceM`],
          accuracyM: record[`${side}AccuracyM`],
          photoKey: record[`${side}PhotoKey`],
          note: record[`${side}Note`],
          receivedAt: record[`${side}ReceivedAt`],
        }
      : [];
  });
}

function ClockingItem({
  clocking: {
    kind,
    at,
    distanceM,
    accuracyM,
    photoKey,
    note,
    code,
    receivedAt,
  },
  radiusM,
  onUse,
}: Pick<ClockingsProps, 'onUse'> & {
  clocking: Clocking;
  radiusM: number;
}): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const Icon = ICONS[kind];
  const time = format.time(at);
  const sort = code === 'duplicate' ? 'second' : 'refused';
  const because = WORDED_CODES.find(each => each === code) ?? 'other';

  return (
    <li className={classes.clocking}>
      {photoKey ? (
        <FileThumbnail
          fileKey={photoKey}
          name={t('clockings.photo', { time })}
          size={64}
        />
      ) : (
        <span className={classes.noPhoto}>
          <Icon size={18} />
        </span>
      )}
      <div className={classes.words}>
        <strong>
          {t(code ? `clockings.${sort}.${kind}` : `clockings.${kind}`)}
        </strong>
        <span>{format.dateTime(at)}</span>
        {code && sort === 'refused' && (
          <Text inherit c="warning">
            {t(`clockings.because.${because}`)}
          </Text>
        )}
        {distanceM !== null && (
          <Text inherit c={distanceM > radiusM ? 'warning' : 'dimmed'}>
            {t('clockings.distance', { distance: format.distance(distanceM) })}
            {accuracyM !== null &&
              accuracyM > MAX_ACCURACY_M &&
              `, ${t('clockings.accuracy', { distance: format.distance(accuracyM) })}`}
          </Text>
        )}
        {receivedAt && toMs(receivedAt) - toMs(at) > PROMPT_MS && (
          <Text size="xs" c="dimmed">
            {t('clockings.received', { when: format.dateTime(receivedAt) })}
          </Text>
        )}
        {note && <q>{note}</q>}
        {code && (
          <Button
            size="xs"
            variant="default"
            mt={4}
            onClick={() => onUse(kind, at)}
          >
            {t('clockings.use', { time })}
          </Button>
        )}
      </div>
    </li>
  );
}

/** All that came from the person's phone, in order, whether it was accepted or not. */
export function Clockings({
  evidence: { shift, attendance, attempts },
  onUse,
}: ClockingsProps): React.JSX.Element {
  const t = useT();
  const radiusM = checkInRadiusOf(shift, useSession().agency);
  const clockings: Clocking[] = [
    ...(attendance ? clockingsOn(attendance) : []),
    ...attempts,
  ].sort((a, b) => a.at.localeCompare(b.at));

  return (
    <Section
      title={t('clockings.title')}
      description={clockings.length === 0 && t('clockings.none')}
    >
      {clockings.length > 0 && (
        <>
          {attendance?.flagged && (
            <Group gap={6}>
              {attendance.flagReasons.map(reason => (
                <StatusPill key={reason} tone="warning">
                  {t(`flag.${reason}`)}
                </StatusPill>
              ))}
            </Group>
          )}
          <ul className={classes.list}>
            {clockings.map(clocking => (
              <ClockingItem
                key={`${clocking.kind} ${clocking.at} ${clocking.code}`}
                clocking={clocking}
                radiusM={radiusM}
                onUse={onUse}
              />
            ))}
          </ul>
        </>
      )}
    </Section>
  );
}
