import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import {
  selectOutboxStatus,
  selectUploadProgress,
} from '../../redux/selectors/outbox';
import { StatusPill } from '../badges/StatusPill';
import { Button } from '../buttons/Button';

interface DeliveryProps {
  id: string;
}

/** An outbox entry's sending status. */
export function Delivery({ id }: DeliveryProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const status = useAppSelector(state => selectOutboxStatus(state, id));
  const percent = useAppSelector(state =>
    Math.round(100 * selectUploadProgress(state, id)),
  );
  switch (status) {
    case null:
      return null;
    case 'refused':
      return <StatusPill tone="danger" label={t('outbox.refused')} />;
    case 'failed':
      return (
        <Button
          small
          variant="danger"
          icon={RotateCw}
          label={t('outbox.failed')}
          onPress={() => outbox.retry(id)}
        />
      );
    default:
      return (
        <StatusPill
          tone="warning"
          icon={CloudUpload}
          label={
            status === 'sending'
              ? t('outbox.sending', { percent })
              : t('outbox.waiting')
          }
        />
      );
  }
}
