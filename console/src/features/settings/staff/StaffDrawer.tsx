import { api } from '../../../api';
import { useAll } from '../../../lib/list';
import { ListedRecordDrawer } from '../ListedRecordDrawer';
import { useT } from './locale';
import { StaffForm } from './StaffForm';

export function StaffDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <ListedRecordDrawer
      query={useAll(api.listStaff, {})}
      titles={{ adding: t('add'), editing: t('editing') }}
    >
      {member => <StaffForm member={member} />}
    </ListedRecordDrawer>
  );
}
