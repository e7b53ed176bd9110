import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, RefreshControl } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import { Deferred } from '../../components/layout/Deferred';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { type Agenda, useAgenda } from '../../hooks/useAgenda';
import { useRefresh } from '../../hooks/useRefresh';
import type { TabProps } from '../../types/routes';
import { OtherAgencyPrompt } from '../agencies/OtherAgencyPrompt';
import { ExpiringDocuments } from '../documents/ExpiringDocuments';
import { OutstandingForms } from '../forms/OutstandingForms';
import { RemindersOffer } from '../inbox/RemindersOffer';
import { UnfinishedDrafts } from '../outbox/UnfinishedDrafts';
import { Backdrop } from './booked/Backdrop';
import { FirstSteps } from './booked/FirstSteps';
import { MissingTimes } from './booked/MissingTimes';
import { NextShiftCard } from './booked/NextShiftCard';
import { OffersLink } from './booked/OffersLink';
import { ShiftsHeader, useShiftsHeaderHeight } from './booked/ShiftsHeader';
import { ShiftRow } from './parts/ShiftRow';

interface AgendaListProps
  extends Agenda, Pick<TabProps<'Shifts'>, 'navigation'> {
  scrolled: Animated.Value;
}

const AgendaList = memo(function AgendaListView({
  next,
  rest,
  scrolled,
  navigation,
}: AgendaListProps): React.JSX.Element {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const headerHeight = useShiftsHeaderHeight();

  return (
    <DayList
      data={rest}
      initialNumToRender={3}
      momentOf={shift => shift.callTime}
      renderRow={shift => <ShiftRow amongBookings shift={shift} />}
      scrollEventThrottle={16}
      onScroll={event => scrolled.setValue(event.nativeEvent.contentOffset.y)}
      refreshControl={
        <RefreshControl {...refresh} progressViewOffset={headerHeight} />
      }
      ListHeaderComponent={
        <>
          <Backdrop shift={next?.shift}>
            <ConnectionBanner />
          </Backdrop>
          <Stack gap="md">
            {next && <NextShiftCard key={next.shift.id} {...next} />}
            <UnfinishedDrafts />
            <OtherAgencyPrompt />
            <OffersLink />
            <MissingTimes />
            <FirstSteps />
            <ExpiringDocuments />
            <OutstandingForms />
            {next && <RemindersOffer />}
          </Stack>
        </>
      }
      empty={
        !next && (
          <EmptyState icon={CalendarSearch} title={t('shifts.empty')}>
            <Button
              small
              label={t('shifts.browse')}
              onPress={() => navigation.navigate('Open')}
            />
          </EmptyState>
        )
      }
    />
  );
});

function SyncedAgenda(
  props: Omit<AgendaListProps, keyof Agenda>,
): React.JSX.Element {
  // What a sync brings is drawn in a render that gives way to taps.
  const agenda = useDeferredValue(useAgenda());
  return (
    <Deferred>
      <AgendaList {...agenda} {...props} />
    </Deferred>
  );
}

export function ShiftsScreen({
  navigation,
}: TabProps<'Shifts'>): React.JSX.Element {
  const [scrolled] = useState(() => new Animated.Value(0));
  return (
    <Screen header={<ShiftsHeader scrolled={scrolled} />}>
      <SyncedAgenda scrolled={scrolled} navigation={navigation} />
    </Screen>
  );
}
