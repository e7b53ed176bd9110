import { api } from '../../../api';
import { useAll } from '../../../lib/list';

type Namer = (ids: string | string[] | null) => string;

function namer(records: { id: string; name: string }[] = []): Namer {
  return ids =>
    records
      .filter(({ id }) => [ids].flat().includes(id))
      .map(({ name }) => name)
      .join(', ');
}

/** Words the ids in a shift's form, for when a colleague has changed them. */
export function useNames(): Record<
  'venueId' | 'formIds' | 'qualificationIds',
  Namer
> {
  return {
    venueId: namer(useAll(api.listVenues, {}).data),
    formIds: namer(useAll(api.listForms, {}).data),
    qualificationIds: namer(useAll(api.listQualifications, {}).data),
  };
}
