import type { Shift } from '@callmark/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/text/Fact';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectClashElsewhere } from '../../redux/selectors/agencies';
import { useShiftWords } from '../shifts/parts/useShiftWords';

interface ClashElsewhereProps {
  shift: Shift;
}

/** Names the other agency's booking that a shift overlaps, if any does. */
export function ClashElsewhere({
  shift,
}: ClashElsewhereProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const words = useShiftWords();
  const booked = useAppSelector(state => selectClashElsewhere(state, shift));
  return booked ? (
    <Fact color="warning" icon={CalendarX}>
      {t('agencies.clash.booking', {
        title: booked.title,
        when: words.when(booked),
      })}
    </Fact>
  ) : null;
}
