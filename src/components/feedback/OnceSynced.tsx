import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import {
  selectIsOnline,
  selectLastSyncedAt,
  selectSyncFailed,
} from '../../redux/selectors/connection';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

interface OnceSyncedProps {
  children: ReactNode;
}

/** Shows its children, usually an empty state, only after the first sync. Until then it shows that the app is loading or offline. */
export function OnceSynced({ children }: OnceSyncedProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useServices();
  const refresh = useAction(() => sync.refresh());
  const synced = useAppSelector(state => selectLastSyncedAt(state) !== null);
  const stuck = useAppSelector(
    state => !selectIsOnline(state) || selectSyncFailed(state),
  );
  // Lists defer what a sync brings, and must not be called empty meanwhile.
  const drawn = useDeferredValue(synced, false);
  if (synced) {
    return drawn && children;
  }
  return stuck ? (
    <EmptyState
      icon={CloudOff}
      title={t('common.notLoaded')}
      message={t('common.notLoadedDetail')}
    >
      <Button
        small
        variant="secondary"
        label={t('common.tryAgain')}
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </EmptyState>
  ) : (
    <Loading />
  );
}
