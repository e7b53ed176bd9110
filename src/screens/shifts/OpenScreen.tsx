import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DayList } from '../../components/layout/DayList';
import { Stack } from '../../components/layout/Stack';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { Fact } from '../../components/text/Fact';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { ApplicationsLink } from './open/ApplicationsLink';
import { FilterBar } from './open/FilterBar';
import { OpenShiftCard } from './open/OpenShiftCard';
import { useOpenShifts } from './open/useOpenShifts';
import { ZoneNote } from './parts/ZoneNote';

export function OpenScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { all, shown, filters, setFilters, hold } = useOpenShifts();
  const online = useAppSelector(selectIsOnline);
  return (
    <SyncedScreen tab title={t('shifts.open.title')}>
      <FilterBar
        shifts={all}
        matches={shown.length}
        filters={filters}
        onChange={setFilters}
      />
      <DayList
        // Other filters make another list, which starts at its top.
        key={JSON.stringify(filters)}
        data={shown}
        initialNumToRender={3}
        momentOf={shift => shift.callTime}
        renderRow={shift => <OpenShiftCard shift={shift} onRefused={hold} />}
        ListHeaderComponent={
          <Stack gap="md">
            <ApplicationsLink />
            {!online && shown[0] && (
              <Fact icon={CloudOff}>{t('shifts.open.offline')}</Fact>
            )}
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
    </SyncedScreen>
  );
}
