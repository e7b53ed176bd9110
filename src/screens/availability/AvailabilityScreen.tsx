import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OnceSynced } from '../../components/feedback/OnceSynced';
import { RecordScreen } from '../../components/layout/RecordScreen';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { selectSlotsByStart } from '../../redux/selectors/availability';
import { selectIsOnline } from '../../redux/selectors/connection';
import { ZoneNote } from '../shifts/parts/ZoneNote';
import { SlotSheet } from './SlotSheet';
import type { SlotSubject } from './useSlotForm';
import { WeekGrid } from './WeekGrid';

interface WeekProps {
  onOpen: (subject: SlotSubject) => void;
}

const Week = memo(function WeekView({ onOpen }: WeekProps): React.JSX.Element {
  const { t } = useTranslation();
  const now = useNow();
  const slots = useAppSelector(selectSlotsByStart);
  const online = useAppSelector(selectIsOnline);

  return (
    <RecordScreen
      title={t('availability.title')}
      footer={
        <OnlineButton
          icon={Plus}
          label={t('availability.add')}
          action={{
            run: async () => onOpen({}),
            busy: false,
            error: undefined,
          }}
        />
      }
    >
      {slots.length === 0 ? (
        <OnceSynced>
          <EmptyState
            icon={CalendarRange}
            title={t('availability.empty')}
            message={t('availability.purpose')}
          />
        </OnceSynced>
      ) : (
        <>
          <WeekGrid slots={slots} disabled={!online} onOpen={onOpen} />
          <Stack gap="sm">
            <Text variant="detail" color="muted">
              {t('availability.purpose')}
            </Text>
            <ZoneNote at={now} />
          </Stack>
        </>
      )}
    </RecordScreen>
  );
});

export function AvailabilityScreen(): React.JSX.Element {
  const [subject, setSubject] = useState<SlotSubject | null>(null);
  return (
    <>
      <Week onOpen={setSubject} />
      {subject && (
        <SlotSheet subject={subject} onClose={() => setSubject(null)} />
      )}
    </>
  );
}
