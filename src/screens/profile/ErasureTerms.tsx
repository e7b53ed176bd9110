import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout/Stack';
import { Fact } from '../../components/text/Fact';
import { useSignedIn } from '../../hooks/useSignedIn';

/** What erasing a person removes, what it keeps, and for how long. */
export function ErasureTerms(): React.JSX.Element {
  const { t } = useTranslation();
  const { payRecordYears } = useSignedIn().agency;
  return (
    <Stack gap="md">
      <Fact icon={Archive}>
        {t('profile.erasure.kept', { count: payRecordYears })}
      </Fact>
      <Fact icon={Hourglass}>{t('profile.erasure.undecided')}</Fact>
      <Fact icon={Trash}>{t('profile.erasure.erased')}</Fact>
    </Stack>
  );
}
