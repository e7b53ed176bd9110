import type { ComponentProps } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsSyncing } from '../../redux/selectors/connection';
import { EmptyState } from '../feedback/EmptyState';
import { Loading } from '../feedback/Loading';
import { OnceSynced } from '../feedback/OnceSynced';
import { RecordScreen } from './RecordScreen';

interface MissingRecordProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
}

/** Stands in for a screen whose record is not in the cache, though a sync under way may bring it. */
export function MissingRecord({
  screenTitle,
  ...empty
}: MissingRecordProps): React.JSX.Element {
  const syncing = useAppSelector(selectIsSyncing);
  return (
    <RecordScreen title={screenTitle}>
      {syncing ? (
        <Loading />
      ) : (
        <OnceSynced>
          <EmptyState {...empty} />
        </OnceSynced>
      )}
    </RecordScreen>
  );
}
