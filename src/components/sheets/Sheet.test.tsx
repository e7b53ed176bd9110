import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { bookedOn, inHours } from '../../../test/screens/bookings';
import { openScreen } from '../../../test/screens/open-screen';
import { aShift } from '../../../test/screens/records';

function around(view, prop) {
  return view.props[prop] ? view : around(view.parent, prop);
}

function roomBeneath(view) {
  return (
    StyleSheet.flatten(view.props.style)?.paddingBottom ??
    roomBeneath(view.parent)
  );
}

it("leaves room to scroll clear of Android's keyboard once a field has focus", async () => {
  const shift = aShift(inHours(30));
  const { press } = await openScreen({
    at: `shifts/${shift.id}`,
    lists: bookedOn(shift),
  });
  await press("Can't make it");
  const field = screen.getByLabelText('Reason');
  function roomAfterFocus() {
    // On a phone the field's event bubbles to the sheet.
    fireEvent(around(field, 'onAccessibilityEscape'), 'focus');
    return roomBeneath(field);
  }

  expect(roomAfterFocus()).toBeLessThan(100);
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  expect(roomAfterFocus()).toBe(Dimensions.get('window').height / 2);
  android.restore();
});
