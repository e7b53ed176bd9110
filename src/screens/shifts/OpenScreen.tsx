import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Stack } from '../../components/layout/Stack';
import { SyncedScreen } from '../../components/layout/SyncedScreen';
import { Fact } from '../../components/text/Fact';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOnline } from '../../redux/selectors/connection';
import { ApplicationsLink } from './open/ApplicationsLink';
import { FilterBar } from './open/FilterBar';
import { OpenList } from './open/OpenList';
import { useOpenShifts } from './open/useOpenShifts';
import { KeepListedContext } from './parts/useApplying';
import { ZoneNote } from './parts/ZoneNote';

export function OpenScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const {
    rows,
    total,
    matches,
    countRoles,
    filters,
    applied,
    setFilters,
    keepListed,
  } = useOpenShifts();
  const online = useAppSelector(selectIsOnline);
  const first = rows.find(row => 'shift' in row)?.shift;
  const noMatch =
    total > 0 && matches === 0 ? (
      <EmptyState icon={SearchX} title={t('shifts.open.noMatch')}>
        <Button
          small
          variant="secondary"
          label={t('shifts.open.showAll')}
          onPress={() => setFilters({})}
        />
      </EmptyState>
    ) : null;

  return (
    <SyncedScreen tab title={t('shifts.open.title')}>
      <FilterBar
        countRoles={countRoles}
        matches={matches}
        filters={filters}
        onChange={setFilters}
      />
      <KeepListedContext value={keepListed}>
        <OpenList
          // Other filters make another list, which starts at its top.
          key={JSON.stringify(applied)}
          data={rows}
          ListHeaderComponent={
            <Stack gap="md">
              <ApplicationsLink />
              {filters.suitsMe && (
                <Fact icon={UserRoundCheck}>
                  {t('shifts.filters.suitsMeDetail')}
                </Fact>
              )}
              {!online && first && (
                <Fact icon={CloudOff}>{t('shifts.open.offline')}</Fact>
              )}
              {first && <ZoneNote at={first.callTime} />}
            </Stack>
          }
          ListFooterComponent={first && noMatch}
          empty={
            noMatch ?? (
              <EmptyState
                icon={Search}
                title={t('shifts.open.empty')}
                message={t('shifts.open.emptyDetail')}
              />
            )
          }
        />
      </KeepListedContext>
    </SyncedScreen>
  );
}
