import {
  hasBegun,
  hasEnded,
  MINUTE_MS,
  type Shift,
  toIso,
} from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSelectorNow } from '../../hooks/useNow';
import { selectShownAttendanceByShift } from '../../redux/selectors/attendance';
import { selectExpectedPayOf } from '../../redux/selectors/estimates';
import type { RootState } from '../../redux/store/store';
import { capitalised } from '../../utils/capitalised';
import { usePayWords } from './usePayWords';

interface Estimate {
  /** About £136.63 before tax */
  sentence: string;
  /** 45 min unpaid break · includes holiday pay. Empty when pay is simply hours × rate. */
  notes: string;
}

/** This minute, while a shift is going on without the person. */
function selectLateArrival(
  state: RootState,
  shift: Shift,
  now: number,
): string | undefined {
  const isUnderWay = hasBegun(shift, now - MINUTE_MS) && !hasEnded(shift, now);
  return isUnderWay && !selectShownAttendanceByShift(state)[shift.id]
    ? toIso(now - (now % MINUTE_MS))
    : undefined;
}

/** What a shift that is still to be worked should pay, under the agency's rules. */
export function useEstimate(shift: Shift): Estimate {
  const { t } = useTranslation();
  const words = usePayWords();
  const arrival = useSelectorNow((state, now) =>
    selectLateArrival(state, shift, now),
  );
  const { total, lines, breakMin } = useAppSelector(state =>
    selectExpectedPayOf(state)(shift, arrival),
  );
  // Holiday pay, which is the last line, is named first.
  const extras = lines
    .filter(({ kind }) => kind !== 'basic')
    .reverse()
    .map(line =>
      line.kind === 'premium' ? line.name : words.lineName(line).toLowerCase(),
    );
  const isFlat = shift.payUnit === 'shift';
  const amount = words.money(total);

  return {
    sentence:
      isFlat && extras.length === 0
        ? t('pay.estimate.flat')
        : t(`pay.estimate.${arrival && !isFlat ? 'rest' : 'whole'}`, {
            amount,
          }),
    notes: capitalised(
      [
        breakMin > 0 &&
          t(`pay.estimate.break.${shift.payUnit}`, {
            length: words.minutes(breakMin),
          }),
        extras.length > 0 &&
          t('pay.estimate.includes', { extras: extras.join(', ') }),
      ]
        .filter(Boolean)
        .join(' · '),
    ),
  };
}
