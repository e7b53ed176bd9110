import type { TimeOff } from '@callmark/contract';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { RefreshButton } from '../../components/buttons/RefreshButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { SyncedList } from '../../components/layout/SyncedList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { selectTimeOffByStart } from '../../redux/selectors/availability';
import type { ScreenProps } from '../../types/routes';
import { TimeOffCard } from './TimeOffCard';

export function TimeOffListScreen({
  navigation,
}: ScreenProps<'TimeOffList'>): React.JSX.Element {
  const { t } = useTranslation();
  const { availability } = useServices();
  const format = useFormat();
  const today = useToday();
  const all = useAppSelector(selectTimeOffByStart);
  const [deleting, setDeleting] = useState<TimeOff | null>(null);
  const request = useAction(async () => navigation.navigate('TimeOffForm'));
  const upcoming = all.filter(({ endDate }) => endDate >= today);
  const past = all.filter(({ endDate }) => endDate < today).reverse();

  return (
    <Screen
      header={
        <ScreenHeader title={t('availability.timeOff.title')}>
          <RefreshButton />
        </ScreenHeader>
      }
      footer={
        <OnlineButton
          label={t('availability.timeOff.request')}
          action={request}
        />
      }
    >
      <ConnectionBanner />
      <SyncedList
        data={[...upcoming, ...past]}
        renderItem={({ item }) => (
          <Stack gap="sm">
            {item === upcoming[0] && (
              <SectionHeader title={t('availability.timeOff.upcoming')} />
            )}
            {item === past[0] && (
              <SectionHeader title={t('availability.timeOff.past')} />
            )}
            <TimeOffCard timeOff={item} today={today} onDelete={setDeleting} />
          </Stack>
        )}
        empty={
          <EmptyState
            icon={TreePalm}
            title={t('availability.timeOff.empty')}
            message={t('availability.timeOff.purpose')}
          />
        }
      />
      {deleting && (
        <ConfirmSheet
          danger
          title={t('availability.timeOff.deleteTitle')}
          message={t('availability.timeOff.deleteMessage', {
            days: format.days(deleting.startDate, deleting.endDate),
          })}
          confirmLabel={t('availability.timeOff.delete')}
          onConfirm={() => availability.deleteTimeOff(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
