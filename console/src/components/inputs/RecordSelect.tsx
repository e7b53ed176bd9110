import type { DatedEvent, Profile } from '@callmark/contract';
import { Select, type SelectProps } from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api, call } from '../../api';
import { fullName, inOneLine, useFormat } from '../../lib/format';
import { useProblem } from '../../lib/problems';
import { useT } from '../locale';
import { TwoLines } from '../display/TwoLines';

const SHOWN = 20;
const PAUSE_MS = 150;

interface Choice {
  value: string;
  label: string;
  /** Tells apart two of the same name. */
  detail: string;
}

interface RecordSelectProps extends Omit<
  SelectProps,
  'data' | 'value' | 'onChange'
> {
  value?: string | null;
  onChange: (id: string | null) => void;
}

interface Source {
  kind: 'talent' | 'events';
  find: (search: string) => Promise<Choice[]>;
  read: (id: string) => Promise<Choice>;
}

/** Picks one of any number of records, which the server searches. */
function RecordSelect({
  source: { kind, find, read },
  value = null,
  onChange,
  ...props
}: RecordSelectProps & { source: Source }): React.JSX.Element {
  const t = useT();
  const problemOf = useProblem();
  const [isOpen, { open, close }] = useDisclosure();
  const [typed, setTyped] = useState('');
  const meta = { dependsOn: [kind] };
  const { data: chosen } = useQuery({
    queryKey: ['chosen', kind, value],
    queryFn: value ? () => read(value) : skipToken,
    meta,
  });
  const [search] = useDebouncedValue(
    typed === chosen?.label ? '' : typed.trim(),
    PAUSE_MS,
  );
  const found = useQuery({
    queryKey: ['choices', kind, search],
    queryFn: () => find(search),
    enabled: isOpen,
    placeholderData: keepPreviousData,
    meta,
  });
  const matches = found.data ?? [];
  const choices = new Map(
    [...matches, ...(chosen ? [chosen] : [])].map(each => [each.value, each]),
  );

  return (
    <Select
      searchable
      autoComplete="off"
      maxLength={100}
      withScrollArea={false}
      styles={{ options: { maxHeight: 360, overflowY: 'auto' } }}
      clearButtonProps={{ 'aria-label': t('common.clear') }}
      nothingFoundMessage={
        found.error
          ? problemOf(found.error)
          : t(found.data ? 'common.noMatches' : 'common.loading')
      }
      {...props}
      data={[...choices.values()]}
      filter={() => matches}
      renderOption={({ option }) => (
        <TwoLines detail={choices.get(option.value)?.detail}>
          {option.label}
        </TwoLines>
      )}
      value={value}
      onChange={id => onChange(id)}
      onSearchChange={setTyped}
      onDropdownOpen={open}
      onDropdownClose={close}
    />
  );
}

export function PersonSelect(props: RecordSelectProps): React.JSX.Element {
  const choiceOf = (person: Profile): Choice => ({
    value: person.id,
    label: fullName(person),
    detail: person.payrollRef ?? person.email,
  });
  const source: Source = {
    kind: 'talent',
    find: async search =>
      (
        await call(api.listTalent, { query: { search, limit: SHOWN } })
      ).items.map(choiceOf),
    read: async id => choiceOf(await call(api.getTalent, { params: { id } })),
  };
  return <RecordSelect source={source} {...props} />;
}

export function EventSelect(props: RecordSelectProps): React.JSX.Element {
  const format = useFormat();
  const choiceOf = (event: DatedEvent): Choice => ({
    value: event.id,
    label: event.name,
    detail: inOneLine(format.eventDays(event), event.client),
  });
  const source: Source = {
    kind: 'events',
    find: async search =>
      (
        await call(api.listEvents, { query: { search, limit: SHOWN } })
      ).items.map(choiceOf),
    read: async id => choiceOf(await call(api.getEvent, { params: { id } })),
  };
  return <RecordSelect source={source} {...props} />;
}

/** Props that make either of these a filter in a page's toolbar. */
export function asFilter(
  label: string,
  allLabel: string,
): Partial<RecordSelectProps> {
  return {
    clearable: true,
    radius: 'xl',
    flex: '0 1 200px',
    'aria-label': label,
    placeholder: allLabel,
    comboboxProps: {
      withinPortal: false,
      floatingStrategy: 'fixed',
      position: 'bottom-start',
      width: 300,
    },
  };
}
