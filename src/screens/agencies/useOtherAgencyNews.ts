import { hasEnded } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSelectorNow } from '../../hooks/useNow';
import { selectOtherAgency } from '../../redux/selectors/agencies';
import { useShiftWords } from '../shifts/parts/useShiftWords';

/** What waits at the other agency, a line for each thing. */
export function useOtherAgencyNews(): string[] {
  const { t } = useTranslation();
  const words = useShiftWords();
  const other = useAppSelector(selectOtherAgency);
  const next = useSelectorNow((state, now) =>
    selectOtherAgency(state)?.booked.find(shift => !hasEnded(shift, now)),
  );
  if (other?.standing !== 'signed_in') {
    return other ? [t(`agencies.standing.${other.standing}`)] : [];
  }
  const { unread, unsent } = other;
  const counts = [
    unread > 0 && t('agencies.unread', { unread }),
    unsent > 0 && t('profile.signOut.unsentTitle', { count: unsent }),
  ];
  return [
    next && t('agencies.next', { when: words.when(next) }),
    counts.filter(Boolean).join(' · '),
  ].flatMap(line => line || []);
}
