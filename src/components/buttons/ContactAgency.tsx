import Headset from 'lucide-react-native/icons/headset';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectAgencyHasContact } from '../../redux/selectors/session';
import { ContactSheet } from '../sheets/ContactSheet';
import { Button } from './Button';

/** Goes wherever the app says to ask the agency. It draws nothing for an agency that gave no phone or email. */
export function ContactAgency(): React.JSX.Element | null {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return useAppSelector(selectAgencyHasContact) ? (
    <>
      <Button
        small
        variant="quiet"
        icon={Headset}
        label={t('common.contact.title')}
        onPress={() => setOpen(true)}
      />
      {open && <ContactSheet onClose={() => setOpen(false)} />}
    </>
  ) : null;
}
