import { CloseButton, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useT } from '../locale';

const PAUSE_MS = 150;

interface SearchInputProps {
  /** Such as "Search by name or email". */
  label: string;
  value: string | undefined;
  /** Called once typing pauses. */
  onChange: (search: string) => void;
}

export function SearchInput({
  label,
  value = '',
  onChange,
}: SearchInputProps): React.JSX.Element {
  const t = useT();
  const [typed, setTyped] = useState<string>();
  const report = useDebouncedCallback(onChange, PAUSE_MS);
  const text = typed ?? value;
  return (
    <TextInput
      role="searchbox"
      radius="xl"
      flex="0 1 280px"
      autoComplete="off"
      aria-label={label}
      placeholder={label}
      leftSection={<Search />}
      rightSection={
        text && (
          <CloseButton
            radius="xl"
            aria-label={t('common.clear')}
            onClick={() => onChange('')}
          />
        )
      }
      value={text}
      onChange={({ target }) => {
        setTyped(target.value);
        report(target.value.trim());
      }}
      onBlur={() => {
        report.flush();
        setTyped(undefined);
      }}
    />
  );
}
