import type { ImportReport } from '@callmark/contract';
import { Button, Group, Select } from '@mantine/core';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { Dialog } from '../../../components/overlays/Dialog';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { VenueForm } from '../../../components/venues/VenueForm';
import { useAll } from '../../../lib/list';
import { useT } from '../locale';
import type { Review } from '../use-import';

const LISTED_VENUES = 50;

/** It is either saved now, with a position, or is a saved one under another name. */
export function UnplacedVenue({
  venue,
  options,
  change,
}: Review & {
  venue: ImportReport['unplacedVenues'][number];
}): React.JSX.Element {
  const { name, rows } = venue;
  const t = useT();
  const openDialog = useOpenDialog();
  const saved =
    useAll(api.listVenues, {}, { dependsOn: ['venues'] }).data ?? [];

  function readAs(savedName: string | null): void {
    change({ venues: { ...options.venues, [name]: savedName ?? name } });
  }

  function place(): Promise<void> {
    return openDialog(close => (
      <Dialog
        size="regular"
        title={t('venues.placeNamed', { name })}
        onClose={close}
      >
        <VenueForm draft={venue} onSaved={made => readAs(made.name)} />
      </Dialog>
    ));
  }

  return (
    <Notice
      tone="danger"
      title={t('venues.needs', { name })}
      action={
        <Group gap="xs">
          {saved.length > 0 && (
            <Select
              size="xs"
              searchable
              limit={LISTED_VENUES}
              aria-label={t('venues.sameAs')}
              placeholder={t('venues.sameAs')}
              data={saved.map(each => each.name)}
              onChange={readAs}
            />
          )}
          <Button size="xs" variant="default" onClick={place}>
            {t('venues.place')}
          </Button>
        </Group>
      }
    >
      {t('venues.why', { count: rows })}
    </Notice>
  );
}
