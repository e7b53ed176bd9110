import { useAppSelector } from '../../hooks/useAppSelector';
import { selectClaim } from '../../redux/selectors/expenses';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { ClaimForm } from './ClaimForm';
import { MissingClaim } from './MissingClaim';

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): React.JSX.Element {
  const { id, copyOf, shiftId } = route.params ?? {};
  const source = useAppSelector(state => selectClaim(state, id ?? copyOf));
  const shift = useAppSelector(state => selectShift(state, shiftId ?? ''));
  if ((id ?? copyOf) && !source) {
    return <MissingClaim />;
  }
  return (
    <ClaimForm
      key={source?.id ?? shift?.id}
      source={source}
      editing={Boolean(id)}
      shift={shift}
    />
  );
}
