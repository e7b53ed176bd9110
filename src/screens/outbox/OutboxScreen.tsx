import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';
import { SyncedList } from '../../components/layout/SyncedList';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectOutbox } from '../../redux/selectors/outbox';
import { EntryCard } from './EntryCard';

export function OutboxScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { outbox, sync } = useServices();
  const entries = useAppSelector(selectOutbox);
  const send = useAction(async () => {
    await sync.refresh();
    outbox.retryAll();
  });
  return (
    <Screen
      header={<ScreenHeader title={t('outbox.title')} />}
      footer={
        entries.some(({ refusal }) => !refusal) && (
          <Button
            variant="secondary"
            label={t('outbox.sendNow')}
            busy={send.busy}
            onPress={send.run}
          />
        )
      }
    >
      <ConnectionBanner />
      <SyncedList
        data={entries}
        renderItem={({ item }) => <EntryCard entry={item} />}
        empty={
          <EmptyState
            icon={CloudCheck}
            title={t('outbox.empty')}
            message={t('outbox.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
