import { api } from '../../../api';
import { useAll } from '../../../lib/list';
import { ListedRecordDrawer } from '../ListedRecordDrawer';
import { FormBuilder } from './FormBuilder';
import { useT } from './locale';

export function FormDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <ListedRecordDrawer
      query={useAll(api.listForms, {})}
      titles={{ adding: t('add'), editing: t('editing') }}
      size="widest"
    >
      {stored => <FormBuilder stored={stored} />}
    </ListedRecordDrawer>
  );
}
