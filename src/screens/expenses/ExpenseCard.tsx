import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../components/list-items/RecordCard';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import type { ShownExpense } from '../../redux/selectors/pending';
import { selectShift } from '../../redux/selectors/shifts';
import { CATEGORY_ICONS } from './category-icons';
import { ExpensePill } from './ExpensePill';
import { useDistanceWords } from './useDistanceWords';

interface ExpenseCardProps {
  expense: ShownExpense;
}

export const ExpenseCard = memo(function ExpenseCardView({
  expense,
}: ExpenseCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const distanceOf = useDistanceWords();
  const shiftTitle = useAppSelector(
    state => selectShift(state, expense.shiftId ?? '')?.title,
  );
  return (
    <RecordCard
      record={expense}
      icon={CATEGORY_ICONS[expense.category]}
      title={t(`expenses.categories.${expense.category}`)}
      amount={format.money(expense.amount, expense.currency)}
      detail={[
        format.day(expense.date),
        distanceOf(expense),
        expense.note || shiftTitle,
      ]
        .filter(Boolean)
        .join(' · ')}
      status={<ExpensePill status={expense.status} />}
      onPress={() => navigate('Expense', { id: expense.id })}
    />
  );
});
