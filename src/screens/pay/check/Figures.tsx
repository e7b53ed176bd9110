import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { Fact } from '../../../components/text/Fact';
import { useFormat } from '../../../hooks/useFormat';
import {
  type Figure,
  FIGURES,
  type PayCheck,
} from '../../../redux/selectors/pay-check';
import { AmountRow } from '../parts/AmountRow';
import { Swatch } from './Swatch';

function useDetails({
  booked,
  unpaidWork,
  unpaidExpenses,
  pending,
  paid,
}: PayCheck): Record<Figure, string | undefined> {
  const { t } = useTranslation();
  const format = useFormat();
  const [due] = pending.flatMap(({ payDate }) => payDate ?? []).sort();
  const lastPaid = paid
    .flatMap(({ paidAt }) => paidAt ?? [])
    .sort()
    .pop();
  const counted = (
    what: 'shifts' | 'expenses' | 'payments',
    { length }: readonly unknown[],
  ): string | false => length > 0 && t(`pay.count.${what}`, { count: length });
  const joined = (
    ...parts: (string | false | undefined)[]
  ): string | undefined => parts.filter(Boolean).join(' · ') || undefined;

  return {
    booked: joined(
      counted('shifts', booked),
      booked.length > 0 && t('pay.estimated'),
    ),
    unpaid: joined(
      counted('shifts', unpaidWork),
      counted('expenses', unpaidExpenses),
    ),
    pending: due
      ? t(pending.length > 1 ? 'pay.nextDue' : 'pay.payment.due', {
          date: format.day(due),
        })
      : joined(pending.length > 0 && t('pay.payment.undated')),
    paid:
      lastPaid && t('pay.lastPaid', { date: format.date(lastPaid, 'bare') }),
  };
}

interface FiguresProps {
  check: PayCheck;
}

/** The four totals of the Pay tab. Each opens its own list. */
export function Figures({ check }: FiguresProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const details = useDetails(check);
  const held = [...check.unpaidWork, ...check.unpaidExpenses].filter(
    ({ hold }) => hold,
  );
  const warnings = [
    held.length > 0 && t('pay.count.held', { count: held.length }),
    check.missed.length > 0 &&
      t('pay.count.missed', { count: check.missed.length }),
  ].filter(Boolean);

  function open(figure: Figure): void {
    if (figure === 'pending' || figure === 'paid') {
      navigate('PaymentList', { status: figure });
    } else {
      navigate(figure === 'booked' ? 'BookedAhead' : 'Unpaid');
    }
  }

  return (
    <RowGroup>
      {FIGURES.map(figure => {
        const [amount, ...others] = check.totals[figure].map(total =>
          format.money(total.amount, total.currency),
        );
        return (
          <AmountRow
            key={figure}
            leading={<Swatch figure={figure} />}
            title={t(`pay.figures.${figure}.name`)}
            detail={details[figure] ?? t(`pay.figures.${figure}.none`)}
            amount={amount}
            onPress={() => open(figure)}
          >
            {others.length > 0 && (
              <Fact icon={Coins}>
                {t('pay.plus', { amounts: others.join(' + ') })}
              </Fact>
            )}
            {figure === 'unpaid' && warnings.length > 0 && (
              <Fact icon={TriangleAlert} color="warning">
                {warnings.join(' · ')}
              </Fact>
            )}
          </AmountRow>
        );
      })}
    </RowGroup>
  );
}
