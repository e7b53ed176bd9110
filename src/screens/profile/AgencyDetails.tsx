import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ContactAgency } from '../../components/buttons/ContactAgency';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { RowGroup } from '../../components/list-items/RowGroup';
import { Text } from '../../components/text/Text';
import { useSignedIn } from '../../hooks/useSignedIn';

/** The personal details that only the agency may change. */
export function AgencyDetails(): React.JSX.Element {
  const { t } = useTranslation();
  const { agency, profile } = useSignedIn();
  return (
    <Stack gap="sm">
      <RowGroup title={t('profile.details.agencys')}>
        <ListRow icon={Mail} title={t('auth.email')} detail={profile.email} />
        <ListRow
          icon={Landmark}
          title={t('profile.details.bank')}
          detail={
            profile.bankLast4
              ? t('profile.details.bankEnding', { digits: profile.bankLast4 })
              : t('profile.details.noBank')
          }
        />
      </RowGroup>
      <Text variant="detail" color="muted">
        {t('profile.details.askAgency', { agency: agency.name })}
      </Text>
      <ContactAgency />
    </Stack>
  );
}
