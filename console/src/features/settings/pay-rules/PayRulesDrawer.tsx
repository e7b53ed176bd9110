import { api } from '../../../api';
import { useAll } from '../../../lib/list';
import { ListedRecordDrawer } from '../ListedRecordDrawer';
import { useT } from './locale';
import { PayRulesForm } from './PayRulesForm';

export function PayRulesDrawer(): React.JSX.Element {
  const t = useT();
  return (
    <ListedRecordDrawer
      query={useAll(api.listPayRules, {})}
      titles={{ adding: t('adding'), editing: t('editing') }}
      size="widest"
    >
      {(set, all) => <PayRulesForm set={set} all={all} />}
    </ListedRecordDrawer>
  );
}
