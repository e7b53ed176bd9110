import { Select } from '@mantine/core';
import { useT } from '../locale';

interface SelectFilterProps<Value> {
  label: string;
  /** Shown while nothing is chosen, as "Any status". */
  allLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | null) => void;
}

const SEARCHABLE_FROM = 16;

/** One choice in a page's toolbar. */
export function SelectFilter<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: SelectFilterProps<Value>): React.JSX.Element {
  const t = useT();
  return (
    <Select<Value>
      clearable
      radius="xl"
      flex="0 1 174px"
      aria-label={label}
      placeholder={allLabel}
      searchable={options.length >= SEARCHABLE_FROM}
      maxDropdownHeight={360}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      data={options}
      value={value ?? null}
      onChange={chosen => onChange(chosen)}
    />
  );
}
