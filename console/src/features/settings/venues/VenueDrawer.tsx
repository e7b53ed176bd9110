import { api } from '../../../api';
import { VenueForm } from '../../../components/venues/VenueForm';
import { useAll } from '../../../lib/list';
import { ListedRecordDrawer } from '../ListedRecordDrawer';
import { useT } from './locale';

export function VenueDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <ListedRecordDrawer
      query={useAll(api.listVenues, {})}
      titles={{ adding: t('adding'), editing: t('editing') }}
    >
      {venue => <VenueForm venue={venue} />}
    </ListedRecordDrawer>
  );
}
