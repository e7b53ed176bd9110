import { useAppSelector } from '../../hooks/useAppSelector';
import {
  selectOutboxStatus,
  selectUploadProgress,
} from '../../redux/selectors/outbox';
import { ProgressBar } from './ProgressBar';

interface UploadBarProps {
  id: string;
}

/** Goes beneath an entry's `Delivery`, and draws only while it is being sent. */
export function UploadBar({ id }: UploadBarProps): React.JSX.Element | null {
  const share = useAppSelector(state =>
    selectOutboxStatus(state, id) === 'sending'
      ? selectUploadProgress(state, id)
      : null,
  );
  return share === null ? null : <ProgressBar share={share} />;
}
