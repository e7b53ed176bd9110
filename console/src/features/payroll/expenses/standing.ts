import type { NamedExpense } from '@callmark/contract';
import { useT as useReviewT } from '../../../components/reviews/locale';
import { useSession } from '../../../lib/session';
import type { Tone } from '../../../theme/colors';
import { useT as usePayrollT } from '../locale';
import { STAGE_TONES, stageOf } from '../PaymentStatus';
import { useT } from './locale';

/** A function that gives the props of an expense's `StatusPill`, which follows an approved one until it is paid. */
export function useExpenseStanding(): (expense: NamedExpense) => {
  tone: Tone;
  children: string;
} {
  const t = useT();
  const words = usePayrollT();
  const reviewT = useReviewT();
  const { currency } = useSession().agency;
  return expense => {
    const { status } = expense;
    if (status === 'submitted' || status === 'rejected') {
      return {
        tone: status === 'submitted' ? 'warning' : 'muted',
        children: reviewT(`expense.statuses.${status}`),
      };
    }
    const stage = status === 'paid' ? status : stageOf(expense);
    return stage === 'nextRun' && expense.currency !== currency
      ? { tone: 'warning', children: t('byHand') }
      : { tone: STAGE_TONES[stage], children: words(stage) };
  };
}
