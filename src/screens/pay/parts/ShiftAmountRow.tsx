import { payFor, type Shift, subtractDecimals } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePayWords } from '../usePayWords';
import { AmountRow } from './AmountRow';

interface ShiftAmountRowProps {
  shift: Shift;
  /** What the amount is calculated from, if anything. */
  hours: string | null;
  amount: string | null;
  /** The amount is a difference from earlier payments. */
  correction?: boolean;
  children?: ReactNode;
}

export function ShiftAmountRow({
  shift,
  hours,
  amount,
  correction,
  children,
}: ShiftAmountRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const { money, signed, calculation } = usePayWords();
  const date = format.date(shift.callTime);
  const whole = payFor(shift, hours ?? '0.00');
  return (
    <AmountRow
      title={shift.title}
      detail={hours ? `${date} · ${calculation(shift, hours)}` : date}
      amount={amount ? (correction ? signed : money)(amount) : undefined}
      onPress={() => navigate('Shift', { id: shift.id })}
    >
      {correction && amount ? (
        <Text variant="detail">
          {t('pay.correction', {
            now: money(whole),
            earlier: money(subtractDecimals(whole, amount)),
          })}
        </Text>
      ) : null}
      {children}
    </AmountRow>
  );
}
