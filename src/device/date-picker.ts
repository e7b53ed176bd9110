/**
 * The system's picker, over the screen for as long as it is mounted. Values are
 * clock and calendar digits (`YYYY-MM-DD` or `HH:mm`), in no zone.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  /** Dates only. */
  min?: string;
  max?: string;
  labels: { title: string; confirm: string; cancel: string };
  /** A tag such as `en-GB`. */
  locale: string;
  dark: boolean;
  onPick: (value: string) => void;
  onDismiss: () => void;
}
