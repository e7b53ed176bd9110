import type { Expense, TalentDocument, TimeOff } from '@callmark/contract';
import { StatusPill } from '../../../components/display/StatusPill';
import { useT } from './locale';

const WAITING = { word: 'waiting', tone: 'warning' } as const;

const PILLS = {
  pending: WAITING,
  requested: WAITING,
  submitted: WAITING,
  approved: { word: 'approved', tone: 'accent' },
  paid: { word: 'paid', tone: 'accent' },
  rejected: { word: 'rejected', tone: 'muted' },
  expired: { word: 'expired', tone: 'muted' },
} as const;

export function ReviewPill({
  status,
}: Pick<Expense | TalentDocument | TimeOff, 'status'>): React.JSX.Element {
  const { word, tone } = PILLS[status];
  return <StatusPill tone={tone}>{useT()(`verdicts.${word}`)}</StatusPill>;
}
