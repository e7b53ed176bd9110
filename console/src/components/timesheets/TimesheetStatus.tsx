import type { NamedTimesheet, Timesheet } from '@callmark/contract';
import { StatusPill } from '../display/StatusPill';
import { useT } from './locale';

type Standing = Pick<Timesheet, 'status' | 'holdReason' | 'decidedBy'> &
  Partial<Pick<NamedTimesheet, 'onPayment'>>;

const TONES = {
  working: 'info',
  held: 'warning',
  ready: 'accent',
  settled: 'muted',
} as const;

/** A function that says in a word or two where a timesheet stands, and of a held one why. */
export function useStanding(): (timesheet: Standing) => string {
  const t = useT();
  return ({ status, holdReason, decidedBy, onPayment }) => {
    if (holdReason) {
      return t(`hold.${holdReason}`);
    }
    if (status === 'ready' && onPayment) {
      return t('status.correction');
    }
    return t(decidedBy === 'no_show' ? 'status.no_show' : `status.${status}`);
  };
}

export function TimesheetStatus({
  timesheet,
}: {
  timesheet: Standing;
}): React.JSX.Element {
  return (
    <StatusPill tone={TONES[timesheet.status]}>
      {useStanding()(timesheet)}
    </StatusPill>
  );
}
