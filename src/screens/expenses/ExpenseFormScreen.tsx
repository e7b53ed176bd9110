import { useAppSelector } from '../../hooks/useAppSelector';
import { selectExpense } from '../../redux/selectors/expenses';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { ExpenseForm } from './ExpenseForm';
import { MissingExpense } from './MissingExpense';

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): React.JSX.Element {
  const { id, copyOf, shiftId } = route.params ?? {};
  const source = useAppSelector(state => selectExpense(state, id ?? copyOf));
  const shift = useAppSelector(state => selectShift(state, shiftId ?? ''));
  if ((id ?? copyOf) && !source) {
    return <MissingExpense />;
  }
  return (
    <ExpenseForm
      key={source?.id ?? shift?.id}
      source={source}
      editing={Boolean(id)}
      shift={shift}
    />
  );
}
