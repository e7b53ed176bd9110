import CloudOff from 'lucide-react-native/icons/cloud-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loading } from '../../../components/feedback/Loading';
import { Stack } from '../../../components/layout/Stack';
import { Fact } from '../../../components/text/Fact';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useServices } from '../../../hooks/useServices';
import { selectIsOnline } from '../../../redux/selectors/connection';
import { KeepListedContext } from '../parts/useApplying';
import { ZoneNote } from '../parts/ZoneNote';
import { ApplicationsLink } from './ApplicationsLink';
import { OpenList } from './OpenList';
import { type OpenRows, useOpenRows } from './useOpenRows';

const Found = memo(function FoundView({
  rows,
  filters,
  noMatch,
  listMore,
  keepListed,
}: OpenRows): React.JSX.Element {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const online = useAppSelector(selectIsOnline);
  const first = rows.find(row => 'shift' in row)?.shift;
  const showAll = noMatch ? (
    <EmptyState icon={SearchX} title={t('shifts.open.noMatch')}>
      <Button
        small
        variant="secondary"
        label={t('shifts.open.showAll')}
        onPress={() => preferences.setFilters({})}
      />
    </EmptyState>
  ) : null;

  return (
    <KeepListedContext value={keepListed}>
      <OpenList
        // Other filters make another list, which starts at its top.
        key={JSON.stringify(filters)}
        data={rows}
        onEndReached={listMore}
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
        ListFooterComponent={first && showAll}
        empty={
          showAll ?? (
            <EmptyState
              icon={Search}
              title={t('shifts.open.empty')}
              message={t('shifts.open.emptyDetail')}
            />
          )
        }
      />
    </KeepListedContext>
  );
});

export function OpenShifts(): React.JSX.Element {
  const found = useOpenRows();
  return found ? <Found {...found} /> : <Loading />;
}
