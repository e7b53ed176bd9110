import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { PermissionSheet } from '../../components/sheets/PermissionSheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import {
  selectNotificationPermission,
  selectShouldAskForNotifications,
} from '../../redux/selectors/alerts';

interface RemindersOfferProps {
  /** Shows the offer even after "Not now" or a refusal, so that the person can change their mind. */
  lasting?: boolean;
}

/** A row, not a prompt, so that it never gets in the way of a check-in. */
export function RemindersOffer({
  lasting,
}: RemindersOfferProps): React.JSX.Element {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const permission = usePermission('notifications');
  const offered = useAppSelector(state =>
    lasting
      ? selectNotificationPermission(state) !== 'granted'
      : selectShouldAskForNotifications(state),
  );
  const [asking, setAsking] = useState(false);

  function stopAsking(): void {
    alerts.decline();
    setAsking(false);
  }

  return (
    <>
      {offered && (
        <RowGroup>
          <ListRow
            icon={BellRing}
            title={t('inbox.reminders.title')}
            detail={t('inbox.reminders.detail')}
            onPress={() => setAsking(true)}
          />
        </RowGroup>
      )}
      {asking && (
        <PermissionSheet
          permission={permission}
          onGranted={stopAsking}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
