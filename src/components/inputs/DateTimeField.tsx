import { dayOf, WORDING } from '@callmark/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../../device/date-picker';
import { useDevice } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useTheme } from '../../themes/theme';
import type { Labelling } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps
  extends Labelling, Pick<DatePickerProps, 'mode' | 'min' | 'max'> {
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
  placeholder?: string;
  /** Where the picker opens while there is no value. By default today, or noon. */
  suggestion?: string;
}

export function DateTimeField({
  mode,
  min,
  max,
  value,
  onChange,
  suggestion,
  ...field
}: DateTimeFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const { dark } = useTheme();
  const format = useFormat();
  const locked = useIsLocked();
  const [openAt, setOpenAt] = useState<string | null>(null);
  const isDate = mode === 'date';
  const text = value && isDate ? format.day(value, 'dated') : value;

  function open(): void {
    setOpenAt(
      value ||
        suggestion ||
        (isDate ? dayOf(Date.now(), format.zone) : '12:00'),
    );
  }

  return (
    <>
      <PickerField
        {...field}
        icon={isDate ? Calendar : Clock}
        text={text || undefined}
        onPress={open}
      />
      {openAt !== null && !locked && (
        <DatePicker
          mode={mode}
          value={openAt}
          min={min}
          max={max}
          dark={dark}
          locale={WORDING[format.language].locale}
          labels={{
            title: field.label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onDismiss={() => setOpenAt(null)}
          onPick={picked => {
            setOpenAt(null);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}
