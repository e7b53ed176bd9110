import { useAppSelector } from '../../hooks/useAppSelector';
import { selectShift } from '../../redux/selectors/shifts';
import type { ScreenProps } from '../../types/routes';
import { MissingShift } from '../shifts/parts/MissingShift';
import { ClockGate } from './ClockGate';

export function ClockScreen({
  route,
  navigation,
}: ScreenProps<'Clock'>): React.JSX.Element {
  const { shiftId } = route.params;
  // A deep link can give any text as the direction.
  const direction = route.params.direction === 'out' ? 'out' : 'in';
  const shift = useAppSelector(state => selectShift(state, shiftId));

  function showShift(): void {
    if (navigation.isFocused()) {
      navigation.popTo('Shift', { id: shiftId });
    }
  }

  return shift ? (
    <ClockGate
      key={`${shiftId} ${direction}`}
      clockAction={{ shift, direction }}
      onDone={showShift}
    />
  ) : (
    <MissingShift />
  );
}
