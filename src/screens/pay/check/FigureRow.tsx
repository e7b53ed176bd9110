import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/text/Fact';
import { useFormat } from '../../../hooks/useFormat';
import type { Figure, PayCheck } from '../../../redux/selectors/pay-check';
import { needsTimes } from '../../../redux/selectors/work';
import { AmountRow } from '../parts/AmountRow';
import { Swatch } from './Swatch';

interface FigureRowProps {
  check: PayCheck;
  figure: Exclude<Figure, 'paid'>;
}

const joined = (...parts: (string | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Empty when the figure holds nothing. */
function useDetail({ check, figure }: FigureRowProps): string {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = (
    what: 'shifts' | 'expenses' | 'adjustments',
    { length }: readonly unknown[],
  ): string | false => length > 0 && t(`pay.count.${what}`, { count: length });

  if (figure === 'booked') {
    return joined(
      counted('shifts', check.booked),
      check.booked.length > 0 && t('pay.estimated'),
    );
  }
  if (figure === 'unpaid') {
    return joined(
      counted('shifts', check.unpaidWork),
      counted('expenses', check.unpaidExpenses),
      counted('adjustments', check.unpaidAdjustments),
    );
  }
  const { pending } = check;
  const [due] = pending.flatMap(({ payDate }) => payDate ?? []).sort();
  return due
    ? t(pending.length > 1 ? 'pay.nextDue' : 'pay.payment.due', {
        date: format.day(due),
      })
    : joined(pending.length > 0 && t('pay.payment.undated'));
}

/** One of the Pay tab's totals, which opens its own list. */
export function FigureRow(props: FigureRowProps): React.JSX.Element {
  const { check, figure } = props;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const detail = useDetail(props);
  const [amount, ...others] = check.totals[figure].map(total =>
    format.money(total.amount, total.currency),
  );
  const needingTimes =
    check.missed.length + check.unpaidWork.filter(needsTimes).length;
  const asksForTimes = figure === 'unpaid' && needingTimes > 0;

  function open(): void {
    if (figure === 'pending') {
      navigate('PaymentList', { status: figure });
    } else {
      navigate(figure === 'booked' ? 'BookedAhead' : 'Unpaid');
    }
  }

  return (
    <AmountRow
      leading={<Swatch figure={figure} />}
      title={t(`pay.figures.${figure}.name`)}
      detail={
        detail || (asksForTimes ? undefined : t(`pay.figures.${figure}.none`))
      }
      amount={amount}
      onPress={open}
    >
      {others.length > 0 && (
        <Fact icon={Coins}>
          {t('pay.plus', { amounts: others.join(' + ') })}
        </Fact>
      )}
      {asksForTimes && (
        <Fact icon={TriangleAlert} color="warning">
          {t('pay.count.needingTimes', { count: needingTimes })}
        </Fact>
      )}
    </AmountRow>
  );
}
