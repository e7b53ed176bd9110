import type { Shift } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ReviewerNote } from '../../../components/feedback/ReviewerNote';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectApplicationByShift } from '../../../redux/selectors/shifts';
import type { Stage } from '../../../redux/selectors/stage';

/** The agency decided these, and may have said why. */
const DECIDED = ['declined', 'cancelled', 'dropped', 'no_show'] as const;
/** A no-show and a missed check-in are explained beside their hours. */
const EXPLAINED = [
  'declined',
  'cancelled',
  'dropped',
  'offered',
  'applied',
  'filled',
  'ended',
] as const;

interface ExplanationProps {
  shift: Shift;
  stage: Stage | 'offered';
}

/** What a stage means, where its pill is not enough. */
export function Explanation({
  shift,
  stage,
}: ExplanationProps): React.JSX.Element {
  const { t } = useTranslation();
  const application = useAppSelector(
    state => selectApplicationByShift(state)[shift.id],
  );
  const explained = EXPLAINED.find(each => each === stage);
  return (
    <>
      {explained && (
        <Notice tone="muted" message={t(`shifts.explained.${explained}`)} />
      )}
      {DECIDED.some(each => each === stage) && (
        <ReviewerNote
          note={shift.cancelReason || (application?.reason ?? null)}
        />
      )}
    </>
  );
}
