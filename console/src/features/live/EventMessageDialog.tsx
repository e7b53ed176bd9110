import { useQuery } from '@tanstack/react-query';
import { api, queryOptions } from '../../api';
import { MessageDialog } from '../../components/crew/MessageDialog';
import { Loaded } from '../../components/feedback/Loaded';
import { Dialog } from '../../components/overlays/Dialog';
import { useT } from './locale';

interface EventMessageDialogProps {
  eventId: string;
  onClose: () => void;
}

/** A message to an event reaches the crews of its other days too, so the day's own count would be too low. */
export function EventMessageDialog({
  eventId,
  onClose,
}: EventMessageDialogProps): React.JSX.Element {
  const t = useT();
  const overview = useQuery(
    queryOptions(api.getEventOverview, { params: { id: eventId } }),
  );
  return overview.data ? (
    <MessageDialog
      to={{ eventId }}
      count={overview.data.people}
      onClose={onClose}
    />
  ) : (
    <Dialog title={t('message')} size="regular" onClose={onClose}>
      <Loaded query={overview}>{() => null}</Loaded>
    </Dialog>
  );
}
