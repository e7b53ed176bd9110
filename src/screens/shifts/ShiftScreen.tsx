import { useAppSelector } from '../../hooks/useAppSelector';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { ShiftDetail } from './detail/ShiftDetail';
import { MissingShift } from './parts/MissingShift';

export function ShiftScreen({
  route,
}: ScreenProps<'Shift'>): React.JSX.Element {
  const { id } = route.params;
  const shift = useAppSelector(state => selectShift(state, id));
  return shift ? <ShiftDetail key={id} shift={shift} /> : <MissingShift />;
}
