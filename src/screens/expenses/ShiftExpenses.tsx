import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  acceptsExpenses,
  selectExpensesOfShift,
} from '../../redux/selectors/expenses';
import { selectApplicationByShift } from '../../redux/selectors/shifts';
import { ExpenseCard } from './ExpenseCard';

interface ShiftExpensesProps {
  shiftId: string;
}

/** A shift's expenses and the way to make another, for its detail screen. */
export function ShiftExpenses({
  shiftId,
}: ShiftExpensesProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const expenses = useAppSelector(state =>
    selectExpensesOfShift(state, shiftId),
  );
  const eligible = useAppSelector(state =>
    acceptsExpenses(selectApplicationByShift(state)[shiftId]),
  );
  if (!eligible && expenses.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={t('expenses.title')} />
      {expenses.map(expense => (
        <ExpenseCard key={expense.id} expense={expense} />
      ))}
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          title={t('expenses.expenseForShift')}
          onPress={() => navigate('ExpenseForm', { shiftId })}
        />
      </RowGroup>
    </Stack>
  );
}
