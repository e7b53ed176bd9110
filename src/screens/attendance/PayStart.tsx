import {
  hasBegun,
  payStartsAt,
  rulesForShift,
  type Shift,
} from '@callmark/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/text/Fact';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { selectPayPolicy } from '../../redux/selectors/estimates';

interface PayStartProps {
  shift: Shift;
}

/** Before the call time of hourly work: whether arriving early is paid. */
export function PayStart({ shift }: PayStartProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const rules = rulesForShift(shift, useAppSelector(selectPayPolicy));
  const start = payStartsAt(shift, rules, now);
  return shift.payUnit === 'hour' && !hasBegun(shift, now) ? (
    <Fact icon={Banknote}>
      {start > now
        ? t('attendance.payStart.call_time', { time: format.time(start) })
        : t('attendance.payStart.check_in')}
    </Fact>
  ) : null;
}
