import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSignedIn } from '../../hooks/useSignedIn';
import { selectHasOtherAgency } from '../../redux/selectors/agencies';
import { SheetRow } from './SheetRow';
import { SignOutChoice } from './SignOutChoice';

export function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { agency } = useSignedIn();
  const which = useAppSelector(selectHasOtherAgency) ? 'One' : '';
  return (
    <SheetRow
      danger
      icon={LogOut}
      title={t('profile.signOut.title')}
      renderSheet={close => (
        <Sheet
          title={t(`profile.signOut.ask${which}`, { agency: agency.name })}
          onClose={close}
        >
          <SignOutChoice
            message={t(`profile.signOut.message${which}`)}
            onClose={close}
          />
        </Sheet>
      )}
    />
  );
}
