import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import type { DatePickerProps } from '../date-picker';
import { pickedValue, pickerSetup } from './logic/picker-dates';

/** Android's dialog. It opens once: opening it again would undo what has been chosen so far. */
export function DateDialog(props: DatePickerProps): null {
  const { mode } = props;
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const { labels } = latest.current;
    DateTimePickerAndroid.open({
      ...pickerSetup(latest.current),
      is24Hour: true,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_, date) =>
        latest.current.onPick(pickedValue(mode, date)),
      onDismiss: () => latest.current.onDismiss(),
      onError: () => latest.current.onDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
