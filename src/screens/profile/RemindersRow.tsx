import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/list-items/SwitchRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { PermissionSheet } from '../../components/sheets/PermissionSheet';
import { useDevice } from '../../hooks/useDevice';
import { usePermission } from '../../hooks/usePermission';
import { PunctualRemindersRow } from './PunctualRemindersRow';

/** The switch shows the system's permission, which only the system's settings can take back. */
export function RemindersRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const permission = usePermission('notifications');
  const [turning, setTurning] = useState<'on' | 'off' | null>(null);
  const close = (): void => setTurning(null);
  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('profile.reminders.title')}
        value={permission.status === 'granted'}
        onChange={on => setTurning(on ? 'on' : 'off')}
      />
      {permission.status === 'granted' && <PunctualRemindersRow />}
      {turning === 'on' && (
        <PermissionSheet
          permission={permission}
          onGranted={close}
          onClose={close}
        />
      )}
      {turning === 'off' && (
        <ConfirmSheet
          title={t('profile.reminders.offTitle')}
          message={t('profile.reminders.offMessage')}
          confirmLabel={t('common.openSettings')}
          onConfirm={permissions.openSettings}
          onClose={close}
        />
      )}
    </>
  );
}
