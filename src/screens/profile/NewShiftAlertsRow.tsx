import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/list-items/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';

/** The switch moves at the tap, and moves back if the server does not hear of it. */
export function NewShiftAlertsRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const saved = useSignedIn().profile.newShiftAlerts;
  const [wanted, setWanted] = useState(saved);
  const change = useAction((newShiftAlerts: boolean) => {
    setWanted(newShiftAlerts);
    return account.editProfile({ newShiftAlerts });
  }, String(saved));
  return (
    <>
      <SwitchRow
        icon={Megaphone}
        title={t('profile.newShiftAlerts.title')}
        detail={t('profile.newShiftAlerts.detail')}
        value={change.busy ? wanted : saved}
        onChange={change.run}
      />
      <Notice message={change.error} />
    </>
  );
}
