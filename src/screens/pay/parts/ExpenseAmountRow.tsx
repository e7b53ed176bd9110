import type { Expense } from '@callmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { AmountRow } from './AmountRow';

interface ExpenseAmountRowProps {
  expense: Expense;
  amount: string;
}

export function ExpenseAmountRow({
  expense,
  amount,
}: ExpenseAmountRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <AmountRow
      title={t(`pay.expenseNames.${expense.category}`)}
      detail={format.day(expense.date)}
      amount={format.money(amount, expense.currency)}
      onPress={() => navigate('Expense', { id: expense.id })}
    />
  );
}
