import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { useDevice } from '../../hooks/useDevice';

/** Leads to Android's "Alarms and reminders" setting, for as long as that is off. */
export function PunctualRemindersRow(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { notifications, lifecycle, crashReports } = useDevice();
  const [punctual, setPunctual] = useState(true);

  useEffect(() => {
    function read(): void {
      notifications.arePunctual().then(setPunctual, crashReports.report);
    }
    read();
    return lifecycle.onChange(read);
  }, [notifications, lifecycle, crashReports]);

  return punctual ? null : (
    <ListRow
      icon={AlarmClock}
      title={t('profile.reminders.punctual')}
      detail={t('profile.reminders.mayBeLate')}
      onPress={notifications.openAlarmSettings}
    />
  );
}
