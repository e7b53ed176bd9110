import type { Shift } from '@callmark/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/list-items/ListRow';
import { RowGroup } from '../../../components/list-items/RowGroup';
import { useDevice } from '../../../hooks/useDevice';
import { useLink } from '../../../hooks/useLink';

interface TeamProps {
  shift: Shift;
}

export function Team({ shift }: TeamProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { call, follow, error } = useLink();
  const { whatsappLink, contactName, contactPhone } = shift;
  if (!whatsappLink && !contactName && !contactPhone) {
    return null;
  }
  return (
    <>
      <RowGroup title={t('shifts.detail.team')}>
        {contactPhone ? (
          <ListRow
            icon={Phone}
            title={t('shifts.detail.call', {
              name: contactName || contactPhone,
            })}
            detail={`${t('shifts.detail.contact')}\n${contactPhone}`}
            onPress={() => call(contactPhone)}
          />
        ) : null}
        {contactName && !contactPhone ? (
          <ListRow
            icon={UserRound}
            title={contactName}
            detail={t('shifts.detail.contact')}
          />
        ) : null}
        {whatsappLink ? (
          <ListRow
            icon={MessageCircle}
            title={t('shifts.detail.whatsapp')}
            onPress={() =>
              follow(links.open(whatsappLink), t('shifts.detail.noBrowser'))
            }
          />
        ) : null}
      </RowGroup>
      <Notice message={error} />
    </>
  );
}
