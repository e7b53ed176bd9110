import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../../components/layout/MissingRecord';

export function MissingShift(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <MissingRecord
      screenTitle={t('shifts.detail.title')}
      icon={CalendarX}
      title={t('shifts.detail.missing')}
      message={t('shifts.detail.missingDetail')}
    />
  );
}
