import { PeoplePicker } from '../../../components/crew/PeoplePicker';
import { Loaded } from '../../../components/feedback/Loaded';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { inOneLine, useFormat } from '../../../lib/format';
import { useShiftOverview } from '../overview';
import { whenOf } from '../shift-facts';
import { useT } from './locale';

export function PeopleDrawer(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  return (
    <Loaded query={useShiftOverview()}>
      {({ shift }) => (
        <RouteDrawer
          size="widest"
          title={t('addPeople')}
          subtitle={inOneLine(shift.role, whenOf(shift, format))}
        >
          <PeoplePicker shift={shift} />
        </RouteDrawer>
      )}
    </Loaded>
  );
}
