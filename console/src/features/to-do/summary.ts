import {
  DAY_MS,
  type ShiftOutline,
  type ToDo,
  type ToDoKind,
  toMs,
} from '@callmark/contract';
import {
  CalendarOff,
  Clock,
  FileBadge,
  Hand,
  type LucideIcon,
  MessageCircleQuestion,
  Receipt,
  ShieldAlert,
  Trash2,
  UserMinus,
  UserSearch,
} from 'lucide-react';
import { useT as useCrewT } from '../../components/crew/locale';
import { useT as useReviewT } from '../../components/reviews/locale';
import { useStanding } from '../../components/timesheets/TimesheetStatus';
import { fullName, inOneLine, useFormat } from '../../lib/format';
import type { Tone } from '../../theme/colors';
import { useT } from './locale';
import { useObstacles } from './obstacles';

/** An item in two lines. */
export interface Summary {
  icon: LucideIcon;
  title: string;
  detail: string;
  status: string;
  tone: Tone;
}

const ICONS: Record<ToDoKind, LucideIcon> = {
  drop_out: UserMinus,
  failing_booking: ShieldAlert,
  unfilled_shift: UserSearch,
  application: Hand,
  hours_query: MessageCircleQuestion,
  held_timesheet: Clock,
  expense: Receipt,
  document: FileBadge,
  time_off: CalendarOff,
  deletion_request: Trash2,
};

export function useSummary(): (item: ToDo) => Summary {
  const t = useT();
  const crewT = useCrewT();
  const reviewT = useReviewT();
  const format = useFormat();
  const obstaclesTo = useObstacles();
  const standingOf = useStanding();

  const shiftWords = ({ callTime, role, title }: ShiftOutline): string[] => [
    format.dateTime(callTime),
    role,
    title,
  ];

  function detailsOf(item: ToDo): string[] {
    switch (item.kind) {
      case 'unfilled_shift':
        return shiftWords({ ...item.shift, title: item.shift.venueName });
      case 'expense': {
        const { amount, currency, category, date, note } = item.expense;
        return [
          format.money(amount, currency),
          reviewT(`expense.categories.${category}`),
          format.day(date),
          note,
        ];
      }
      case 'document':
        return [
          reviewT(`document.types.${item.document.type}`),
          item.document.label,
        ];
      case 'time_off': {
        const { startDate, endDate, reason } = item.timeOff;
        return [format.days(startDate, endDate), reason];
      }
      case 'deletion_request':
        return [t('deletion.summary')];
      default:
        return shiftWords(item.shift);
    }
  }

  /** Undefined where there is nothing out of the ordinary. */
  function exceptionIn(item: ToDo): [string, Tone] | undefined {
    switch (item.kind) {
      case 'drop_out':
        return [t('status.dropOut'), 'danger'];
      case 'failing_booking':
      case 'application': {
        const [obstacle] = obstaclesTo(item);
        const [warning] = item.suitability.warnings;
        return obstacle
          ? [obstacle, 'danger']
          : warning && [crewT(`checks.${warning}`), 'warning'];
      }
      case 'unfilled_shift': {
        const { spots, filled, callTime } = item.shift;
        return [
          t('status.toFill', { count: spots - filled }),
          toMs(callTime) - Date.now() < DAY_MS ? 'danger' : 'warning',
        ];
      }
      case 'held_timesheet':
        return [standingOf(item.timesheet), 'warning'];
      case 'expense':
        return item.similar || item.expense.editedAt
          ? [t(item.similar ? 'status.similar' : 'status.edited'), 'warning']
          : undefined;
      case 'time_off':
        if (item.timeOff.takeBackRequestedAt) {
          return [t('status.takeBack'), 'info'];
        }
        return item.booked.length > 0
          ? [t('status.overBookings', { count: item.booked.length }), 'warning']
          : undefined;
      default:
        return undefined;
    }
  }

  return item => {
    const [status, tone] = exceptionIn(item) ?? [
      t(`kinds.${item.kind}`, { count: 1 }),
      'muted',
    ];
    return {
      icon: ICONS[item.kind],
      title: 'person' in item ? fullName(item.person) : item.shift.title,
      detail: inOneLine(...detailsOf(item)),
      status,
      tone,
    };
  };
}
