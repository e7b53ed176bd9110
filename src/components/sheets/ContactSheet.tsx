import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { useLink } from '../../hooks/useLink';
import { useSignedIn } from '../../hooks/useSignedIn';
import { Notice } from '../feedback/Notice';
import { ListRow } from '../list-items/ListRow';
import { RowGroup } from '../list-items/RowGroup';
import { Sheet } from './Sheet';

interface ContactSheetProps {
  onClose: () => void;
}

export function ContactSheet({
  onClose,
}: ContactSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { name, phone, email } = useSignedIn().agency;
  const { call, follow, error } = useLink();
  return (
    <Sheet title={name} onClose={onClose}>
      <RowGroup>
        {phone ? (
          <ListRow
            icon={Phone}
            title={t('common.contact.call')}
            detail={phone}
            onPress={() => call(phone)}
          />
        ) : null}
        {email ? (
          <ListRow
            icon={Mail}
            title={t('common.contact.write')}
            detail={email}
            onPress={() =>
              follow(links.open(`mailto:${email}`), t('common.contact.noMail'))
            }
          />
        ) : null}
      </RowGroup>
      <Notice message={error} />
    </Sheet>
  );
}
