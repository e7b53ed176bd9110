import type { TimeOff } from '@callmark/contract';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeadedList } from '../../components/layout/HeadedList';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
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
    <SyncedScreen
      title={t('availability.timeOff.title')}
      footer={
        <OnlineButton
          icon={Plus}
          label={t('availability.timeOff.request')}
          action={request}
        />
      }
    >
      <HeadedList
        data={[...upcoming, ...past]}
        headingOf={({ endDate }) =>
          t(`availability.timeOff.${endDate < today ? 'past' : 'upcoming'}`)
        }
        renderRow={timeOff => (
          <TimeOffCard timeOff={timeOff} today={today} onDelete={setDeleting} />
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
    </SyncedScreen>
  );
}
