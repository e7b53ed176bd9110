import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/list-items/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { SignOutChoice } from './SignOutChoice';

export function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow
        danger
        icon={LogOut}
        title={t('profile.signOut.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('profile.signOut.ask')} onClose={close}>
          <SignOutChoice
            message={t('profile.signOut.message')}
            onClose={close}
          />
        </Sheet>
      )}
    </>
  );
}
