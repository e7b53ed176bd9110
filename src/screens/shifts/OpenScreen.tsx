import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RefreshButton } from '../../components/buttons/RefreshButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { DayList } from '../../components/layout/DayList';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ApplicationsLink } from './open/ApplicationsLink';
import { FilterBar } from './open/FilterBar';
import { OpenShiftCard } from './open/OpenShiftCard';
import { useOpenShifts } from './open/useOpenShifts';
import { ZoneNote } from './parts/ZoneNote';

export function OpenScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { all, shown, filters, setFilters, hold } = useOpenShifts();
  return (
    <Screen
      header={
        <ScreenHeader tab title={t('shifts.open.title')}>
          <RefreshButton />
        </ScreenHeader>
      }
    >
      <FilterBar
        shifts={all}
        matches={shown.length}
        filters={filters}
        onChange={setFilters}
      />
      <ConnectionBanner />
      <DayList
        // Other filters make another list, which starts at its top.
        key={JSON.stringify(filters)}
        data={shown}
        initialNumToRender={4}
        momentOf={shift => shift.callTime}
        renderRow={shift => <OpenShiftCard shift={shift} onRefused={hold} />}
        ListHeaderComponent={
          <Stack gap="md">
            <ApplicationsLink />
            {shown[0] && <ZoneNote at={shown[0].callTime} />}
          </Stack>
        }
        empty={
          all.length > 0 ? (
            <EmptyState icon={SearchX} title={t('shifts.open.noMatch')}>
              <Button
                small
                variant="secondary"
                label={t('shifts.open.showAll')}
                onPress={() => setFilters({})}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Search}
              title={t('shifts.open.empty')}
              message={t('shifts.open.emptyDetail')}
            />
          )
        }
      />
    </Screen>
  );
}
