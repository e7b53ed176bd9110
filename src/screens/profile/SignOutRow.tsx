import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/sheets/Sheet';
import { SheetRow } from './SheetRow';
import { SignOutChoice } from './SignOutChoice';

export function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <SheetRow
      danger
      icon={LogOut}
      title={t('profile.signOut.title')}
      renderSheet={close => (
        <Sheet title={t('profile.signOut.ask')} onClose={close}>
          <SignOutChoice
            message={t('profile.signOut.message')}
            onClose={close}
          />
        </Sheet>
      )}
    />
  );
}
