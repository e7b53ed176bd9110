import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

interface DownloadSheetProps {
  onClose: () => void;
}

export function DownloadSheet({
  onClose,
}: DownloadSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const download = useAction(async () => {
    if (await account.exportData()) {
      onClose();
      toast(t('profile.download.saved'));
    }
  });
  return (
    <Sheet title={t('profile.download.title')} onClose={onClose}>
      <Stack gap="lg">
        <Text color="muted">{t('profile.download.message')}</Text>
        <OnlineButton label={t('profile.download.save')} action={download} />
      </Stack>
    </Sheet>
  );
}
