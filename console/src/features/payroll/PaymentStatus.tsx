import type { Payment } from '@callmark/contract';
import { StatusPill } from '../../components/display/StatusPill';
import { useT } from './locale';

export const STAGE_TONES = {
  nextRun: 'info',
  onPending: 'info',
  pending: 'warning',
  paid: 'accent',
} as const;

type Stage = keyof typeof STAGE_TONES;

/** How far an adjustment or an approved expense has got, given the status of any payment that holds it. */
export function stageOf({
  paymentStatus,
}: {
  paymentStatus: Payment['status'] | null;
}): Stage {
  return paymentStatus === 'pending'
    ? 'onPending'
    : (paymentStatus ?? 'nextRun');
}

export function PaymentStatus({
  status,
}: {
  status: Stage;
}): React.JSX.Element {
  return <StatusPill tone={STAGE_TONES[status]}>{useT()(status)}</StatusPill>;
}
