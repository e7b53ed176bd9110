import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { RefreshButton } from '../../../components/buttons/RefreshButton';
import { ConnectionBanner } from '../../../components/feedback/ConnectionBanner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loading } from '../../../components/feedback/Loading';
import { OnceSynced } from '../../../components/feedback/OnceSynced';
import { ScreenHeader } from '../../../components/headers/ScreenHeader';
import { Screen } from '../../../components/layout/Screen';
import { Scroll } from '../../../components/layout/Scroll';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectIsSyncing } from '../../../redux/selectors/connection';

export function MissingShift(): React.JSX.Element {
  const { t } = useTranslation();
  const syncing = useAppSelector(selectIsSyncing);
  return (
    <Screen
      header={
        <ScreenHeader title={t('shifts.detail.title')}>
          <RefreshButton />
        </ScreenHeader>
      }
    >
      <ConnectionBanner />
      <Scroll refreshable>
        {syncing ? (
          <Loading />
        ) : (
          <OnceSynced>
            <EmptyState
              icon={CalendarX}
              title={t('shifts.detail.missing')}
              message={t('shifts.detail.missingDetail')}
            />
          </OnceSynced>
        )}
      </Scroll>
    </Screen>
  );
}
