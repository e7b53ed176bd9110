import type { Shift } from '@callmark/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Fact } from '../../../components/text/Fact';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useSignedIn } from '../../../hooks/useSignedIn';
import { selectOtherAgency } from '../../../redux/selectors/agencies';
import { type Hint, selectHintsOf } from '../../../redux/selectors/hints';
import { useMove } from './useApplying';

const CLASHES = { overlaps_booking: CalendarX, overlaps_time_off: CalendarX };
const WARNINGS = {
  overlaps_other_agency: CalendarX,
  outside_availability: CalendarX,
  short_rest: Moon,
};
const ICONS = {
  ...CLASHES,
  over_weekly_limit: Hourglass,
  too_many_hours: Hourglass,
  ...WARNINGS,
};

/** `Needs` shows the others. */
function isAboutTime(hint: Hint): hint is keyof typeof ICONS {
  return hint in ICONS;
}

interface HintsProps {
  shift: Shift;
}

/** How a shift that can be taken fits the person's time. A clash is shown alone. */
export function Hints({ shift }: HintsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { restHours, maxDayHours } = useSignedIn().agency;
  const hints = useAppSelector(
    state => selectHintsOf(state)(shift),
    shallowEqual,
  );
  const agency = useAppSelector(state => selectOtherAgency(state)?.name);
  const move = useMove(shift);
  const clash = hints.find(hint => hint in CLASHES);
  const booksAtOnce =
    shift.autoBook && move === 'apply' && hints.every(hint => hint in WARNINGS);
  return (
    move && (
      <>
        {booksAtOnce && (
          <Fact color="accent" icon={Zap}>
            {t('shifts.booksAtOnce')}
          </Fact>
        )}
        {(clash ? [clash] : hints).filter(isAboutTime).map(hint => (
          <Fact key={hint} color="warning" icon={ICONS[hint]}>
            {t(`shifts.hints.${hint}`, { restHours, maxDayHours, agency })}
          </Fact>
        ))}
      </>
    )
  );
}
