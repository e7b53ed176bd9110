import { LIMITS } from '@callmark/contract';
import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import { api } from '../../../api';
import { Loaded } from '../../../components/feedback/Loaded';
import { inOneLine, useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { useT } from './locale';

const SHOWN_AT_ONCE = 50;

/** Newest first, each with its days, since a repeated event keeps its name. */
export function EventPicker(props: MultiSelectProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  return (
    <Loaded
      query={useAll(api.listEvents, {}, { dependsOn: ['events', 'shifts'] })}
    >
      {events => (
        <MultiSelect
          searchable
          hidePickedOptions
          limit={SHOWN_AT_ONCE}
          maxValues={LIMITS.eventsPerSupervisor}
          placeholder={t('common.search')}
          nothingFoundMessage={t('common.noMatches')}
          data={events.map(event => ({
            value: event.id,
            label: inOneLine(event.name, format.eventDays(event)),
          }))}
          {...props}
        />
      )}
    </Loaded>
  );
}
