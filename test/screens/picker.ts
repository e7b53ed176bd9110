import { fireEvent, screen } from '@testing-library/react-native';
import { button } from './bookings';
import { pass } from './render-app';

/** Opens the date or time field with this label, and picks a value. */
export async function pick(label: string, value: string) {
  fireEvent.press(button(new RegExp(`^${label}:`)));
  fireEvent.changeText(screen.getByTestId('picker'), value);
  await pass();
}
