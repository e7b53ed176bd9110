import { useQuery } from '@tanstack/react-query';
import { useParams } from '@tanstack/react-router';
import { Wallet } from 'lucide-react';
import { api, queryOptions } from '../../../api';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { RouteDrawer } from '../../../components/overlays/RouteDrawer';
import { fullName } from '../../../lib/format';
import { PayBreakdown } from '../PayBreakdown';
import { useT } from './locale';
import { useReach } from './reach';

export function OwedDrawer(): React.JSX.Element {
  const t = useT();
  const { id = '' } = useParams({ strict: false });
  const { query, isKnown } = useReach();
  const owed = useQuery({
    ...queryOptions(api.previewPersonsPay, { params: { id }, query }),
    enabled: isKnown,
  });
  return (
    <RouteDrawer
      title={owed.data ? fullName(owed.data.person) : t('title')}
      subtitle={t('owedIn')}
    >
      <Loaded query={owed}>
        {pay =>
          pay.lines.length > 0 ? (
            <PayBreakdown pay={pay} />
          ) : (
            <EmptyState icon={Wallet} tone="muted" title={t('nothingOwed')} />
          )
        }
      </Loaded>
    </RouteDrawer>
  );
}
