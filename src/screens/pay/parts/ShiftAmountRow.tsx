import type { Shift } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { usePayWords } from '../usePayWords';
import { AmountRow } from './AmountRow';

interface ShiftAmountRowProps {
  shift: Shift;
  hours?: string | null;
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
  const { navigate } = useNavigation();
  const format = useFormat();
  const words = usePayWords();
  const date = format.date(shift.callTime);
  return (
    <AmountRow
      title={shift.title}
      detail={hours ? `${date} · ${words.hours(hours)}` : date}
      amount={
        amount ? words[correction ? 'signed' : 'money'](amount) : undefined
      }
      onPress={() => navigate('Shift', { id: shift.id })}
    >
      {children}
    </AmountRow>
  );
}
