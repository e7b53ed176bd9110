import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function ShiftsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader tab title={t('common.tabs.Shifts')} />}>
      <ConnectionBanner />
    </Screen>
  );
}
