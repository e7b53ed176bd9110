import { Button, Group, Select } from '@mantine/core';
import { Plus } from 'lucide-react';
import { api } from '../../../api';
import { VenueForm } from '../../../components/venues/VenueForm';
import { useAll } from '../../../lib/list';
import { useShowDialog } from '../show-dialog';
import { useT } from './locale';
import { optionsOf } from './options';
import type { Details, Inputs } from './values';

interface VenueFieldProps {
  inputs: Inputs<Details>;
  /** Shown while no saved venue is chosen. */
  placeholder?: string | false;
}

export function VenueField({
  inputs,
  placeholder,
}: VenueFieldProps): React.JSX.Element {
  const t = useT();
  const show = useShowDialog();
  const venues = useAll(api.listVenues, {}, { dependsOn: ['venues'] });
  const input = inputs('venueId');
  return (
    <Select
      searchable
      placeholder={placeholder || t('chooseVenue')}
      nothingFoundMessage={t('noVenue')}
      data={optionsOf(venues.data)}
      styles={{ wrapper: { flex: 1 } }}
      inputContainer={field => (
        <Group gap="xs" wrap="nowrap">
          {field}
          <Button
            variant="default"
            leftSection={<Plus />}
            onClick={() =>
              show(
                t('newVenue'),
                <VenueForm onSaved={({ id }) => input.onChange(id)} />,
              )
            }
          >
            {t('newVenue')}
          </Button>
        </Group>
      )}
      {...input}
    />
  );
}
