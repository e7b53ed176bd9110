import { MIN_REST_HOURS, type Shift } from '@callmark/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Fact } from '../../../components/text/Fact';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectHints } from '../../../redux/selectors/shifts';

interface HintsProps {
  shift: Shift;
}

export function Hints({ shift }: HintsProps): React.JSX.Element[] {
  const { t } = useTranslation();
  const hints = useAppSelector(
    state => selectHints(state, shift),
    shallowEqual,
  );
  return hints.map(hint => (
    <Fact
      key={hint}
      color="warning"
      icon={hint === 'shortRest' ? Moon : CalendarX}
    >
      {t(`shifts.hints.${hint}`, { hours: MIN_REST_HOURS })}
    </Fact>
  ));
}
