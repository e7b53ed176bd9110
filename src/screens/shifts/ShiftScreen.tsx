import { useAppSelector } from '../../hooks/useAppSelector';
import { selectShiftsById } from '../../redux/selectors/records';
import type { ScreenProps } from '../../types/routes';
import { ShiftDetail } from './detail/ShiftDetail';
import { MissingShift } from './parts/MissingShift';

export function ShiftScreen({
  route,
}: ScreenProps<'Shift'>): React.JSX.Element {
  const { id } = route.params;
  const shift = useAppSelector(state => selectShiftsById(state)[id]);
  return shift ? <ShiftDetail key={id} shift={shift} /> : <MissingShift />;
}
