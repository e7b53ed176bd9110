import type { DatePickerProps } from '../../date-picker';

type Mode = DatePickerProps['mode'];

interface PickerSetup {
  mode: Mode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

function localNoon(day: string): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/**
 * The system's pickers deal in instants. A time is picked in UTC, where no
 * clock change skips it. A day is picked at noon in the phone's own zone,
 * since Android reads the bounds in that zone whatever it is told.
 */
export function pickerSetup({
  mode,
  value,
  min,
  max,
}: Pick<DatePickerProps, 'mode' | 'value' | 'min' | 'max'>): PickerSetup {
  if (mode === 'time') {
    const [hour = 0, minute = 0] = value.split(':').map(Number);
    const instant = new Date(Date.UTC(2000, 0, 1, hour, minute));
    return { mode, value: instant, timeZoneName: 'UTC' };
  }
  // The library throws when the bounds cross.
  const last = min && max && max < min ? min : max;
  const notEarly = min && value < min ? min : value;
  return {
    mode,
    value: localNoon(last && notEarly > last ? last : notEarly),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: last ? localNoon(last) : undefined,
  };
}

export function pickedValue(mode: Mode, picked: Date): string {
  if (mode === 'time') {
    return picked.toISOString().slice(11, 16);
  }
  const day = Date.UTC(
    picked.getFullYear(),
    picked.getMonth(),
    picked.getDate(),
  );
  return new Date(day).toISOString().slice(0, 10);
}
