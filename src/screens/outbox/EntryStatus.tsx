import { useTranslation } from 'react-i18next';
import { Delivery } from '../../components/feedback/Delivery';
import { UploadBar } from '../../components/feedback/UploadBar';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { selectOutboxStatus } from '../../redux/selectors/outbox';
import type { OutboxEntry } from '../../redux/types/outbox';
import { refusalWords } from './refusal-words';

interface EntryStatusProps {
  entry: OutboxEntry;
}

/** An entry's sending status, with the reason if it was refused. */
export function EntryStatus({
  entry: { id, refusal },
}: EntryStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const online = useAppSelector(selectIsOnline);
  const status = useAppSelector(state => selectOutboxStatus(state, id));
  const delay = online && status !== 'refused' ? status : 'offline';
  return (
    <Stack gap="sm">
      <Delivery id={id} />
      <UploadBar id={id} />
      <Text variant="detail" color={refusal ? 'text' : 'muted'}>
        {refusal
          ? refusalWords(refusal)
          : t(`outbox.why.${delay ?? 'sending'}`)}
      </Text>
    </Stack>
  );
}
