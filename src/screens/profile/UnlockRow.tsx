import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/list-items/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useBiometry } from '../../hooks/useBiometry';
import { useServices } from '../../hooks/useServices';
import { selectUnlockEnabled } from '../../redux/selectors/session';

export function UnlockRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { unlock } = useServices();
  const { kind, icon } = useBiometry();
  const enabled = useAppSelector(selectUnlockEnabled);
  const change = useAction(unlock.setEnabled);
  return (
    <>
      <SwitchRow
        icon={icon}
        title={t(`auth.biometry.${kind}.name`)}
        value={enabled}
        onChange={change.run}
      />
      <Notice message={change.error} />
    </>
  );
}
