import { useTranslation } from 'react-i18next';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { FilterBar } from './open/FilterBar';
import { OpenShifts } from './open/OpenShifts';

export function OpenScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SyncedScreen tab title={t('shifts.open.title')}>
      <FilterBar />
      <OpenShifts />
    </SyncedScreen>
  );
}
