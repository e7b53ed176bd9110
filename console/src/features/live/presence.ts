import { MINUTE_MS, type Presence, toMs } from '@callmark/contract';
import { useT as useTimesheetT } from '../../components/timesheets/locale';
import { inOneLine, useFormat } from '../../lib/format';
import { useNow } from '../../lib/now';
import type { Tone } from '../../theme/colors';
import { useT } from './locale';
import type { CrewRow } from './roster';

export const TONES: Record<Presence, Tone> = {
  late: 'danger',
  missing_check_out: 'warning',
  missing_check_in: 'warning',
  expected: 'muted',
  in: 'accent',
  out: 'muted',
  no_show: 'muted',
};

interface PresenceWords {
  /** 25 min late, In since 17:52 */
  status: (row: CrewRow) => string;
  /** What else is worth knowing: a flag, a distance, a confirmation. */
  remark: (row: CrewRow) => { text: string; isWarning: boolean };
}

export function usePresenceWords(): PresenceWords {
  const t = useT();
  const timesheetT = useTimesheetT();
  const format = useFormat();
  const now = useNow();

  function status({ presence, shift, attendance, timesheet }: CrewRow): string {
    const since = attendance?.checkInAt ?? timesheet?.startAt;
    const until = attendance?.checkOutAt ?? timesheet?.endAt;
    if (presence === 'late') {
      const minutes = Math.floor((now - toMs(shift.callTime)) / MINUTE_MS);
      const length = format.length(Math.max(minutes, 1) * MINUTE_MS);
      return t('lateBy', { length });
    }
    if (presence === 'expected') {
      return t('dueAt', { time: format.time(shift.callTime) });
    }
    if (presence === 'in' && since) {
      return t('inAt', { time: format.time(since) });
    }
    return presence === 'out' && until
      ? t('outAt', { time: format.time(until) })
      : t(`presence.${presence}`);
  }

  function warningsOf(row: CrewRow): string[] {
    const { attendance, timesheet, releaseRequestedAt } = row;
    if (timesheet?.holdReason === 'open_query') {
      return [t('remarks.queried')];
    }
    if (timesheet?.holdReason === 'conflict') {
      return [t('remarks.conflict')];
    }
    if (attendance) {
      return attendance.flagReasons.map(flag => timesheetT(`flag.${flag}`));
    }
    const attempt = timesheet?.attempts.at(-1);
    if (timesheet?.decidedBy) {
      return [];
    }
    if (attempt) {
      return [t('remarks.refused', { time: format.time(attempt.at) })];
    }
    return releaseRequestedAt ? [t('remarks.dropOut')] : [];
  }

  function factsOf({ attendance, timesheet, confirmedAt }: CrewRow): string[] {
    if (attendance) {
      const { checkInDistanceM: metres, checkInNote } = attendance;
      return [
        metres === null
          ? ''
          : t('remarks.distance', { distance: format.distance(metres) }),
        checkInNote,
      ];
    }
    if (timesheet?.decidedBy) {
      return timesheet.startAt ? [t('remarks.byHand')] : [];
    }
    return [t(confirmedAt ? 'remarks.confirmed' : 'remarks.unconfirmed')];
  }

  return {
    status,
    remark(row) {
      const warnings = warningsOf(row);
      return {
        text: inOneLine(...warnings, ...factsOf(row)),
        isWarning: warnings.length > 0,
      };
    },
  };
}
